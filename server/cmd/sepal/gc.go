package main

import (
	"os"
	"runtime"
	"runtime/debug"
	"runtime/metrics"
)

// Go's default lets the heap double between collections. That is a collection every few dozen requests
// while few sockets are open, and over 100 MB of garbage once thousands are.
const (
	minHeapGrowthBytes = 24 << 20
	minGCPercent       = 70
)

// tuneGarbageCollector releases the garbage of the start, then sizes the heap's growth unless GOGC is set.
func tuneGarbageCollector() {
	debug.FreeOSMemory()
	if os.Getenv("GOGC") == "" {
		adjustGCPercent(struct{}{})
	}
}

// adjustGCPercent runs again after every collection, as the cleanup of an unreachable object.
func adjustGCPercent(struct{}) {
	samples := []metrics.Sample{{Name: "/gc/heap/live:bytes"}}
	metrics.Read(samples)
	debug.SetGCPercent(computeGCPercent(samples[0].Value.Uint64()))
	runtime.AddCleanup(&samples[0], adjustGCPercent, struct{}{})
}

func computeGCPercent(liveByteCount uint64) int {
	return max(minGCPercent, int(100*minHeapGrowthBytes/liveByteCount))
}
