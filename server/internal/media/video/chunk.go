package video

import (
	"errors"
	"fmt"
	"sort"

	"github.com/abema/go-mp4"
)

// readChunks appends the byte range of each chunk in the sample table stbl.
func (p *parser) readChunks(stbl *box, layout packetLayout) error {
	var sizes mp4.Stsz
	var chunkRuns mp4.Stsc
	if err := p.unmarshalChildren(stbl, &sizes, &chunkRuns); err != nil {
		return err
	}
	offsets, err := p.readChunkOffsets(stbl)
	if err != nil {
		return err
	}
	// Constant-size samples cost one step per chunk, and uncompressed sound has millions of them.
	if err := p.countSamples(int64(max(len(sizes.EntrySize), len(offsets)))); err != nil {
		return err
	}
	runs := chunkRuns.Entries
	if len(offsets) > 0 && len(runs) == 0 {
		return fmt.Errorf("stsc has no entry for %d chunks", len(offsets))
	}

	var firstSample int64
	for index, offset := range offsets {
		for len(runs) > 1 && int(runs[1].FirstChunk) <= index+1 {
			runs = runs[1:]
		}
		sampleCount := min(int64(runs[0].SamplesPerChunk), int64(sizes.SampleCount)-firstSample)
		p.addChunk(byteRange{int64(offset), sumSampleSizes(&sizes, layout, firstSample, sampleCount)})
		firstSample += sampleCount
	}
	return nil
}

func (p *parser) addChunk(chunk byteRange) {
	if chunk.size != 0 {
		p.chunks = append(p.chunks, chunk)
	}
}

func (p *parser) readChunkOffsets(stbl *box) ([]uint64, error) {
	if stbl.findDescendant("stco").isEmpty() {
		var table mp4.Co64
		err := p.unmarshalChildren(stbl, &table)
		return table.ChunkOffset, err
	}
	var table mp4.Stco
	if err := p.unmarshalChildren(stbl, &table); err != nil {
		return nil, err
	}
	offsets := make([]uint64, len(table.ChunkOffset))
	for index, offset := range table.ChunkOffset {
		offsets[index] = uint64(offset)
	}
	return offsets, nil
}

func sumSampleSizes(sizes *mp4.Stsz, layout packetLayout, firstSample, sampleCount int64) int64 {
	switch sizes.SampleSize {
	case 0:
		var totalSize int64
		for _, size := range sizes.EntrySize[firstSample : firstSample+sampleCount] {
			totalSize += int64(size)
		}
		return totalSize
	case 1:
		return sampleCount / layout.samplesPerPacket * layout.bytesPerPacket
	default:
		return sampleCount * int64(sizes.SampleSize)
	}
}

// validateChunks requires each chunk to lie inside an mdat box, so that no chunk restores a dropped
// box, and their sum to fit in the file, so that overlapping chunks cannot multiply the copying.
func validateChunks(chunks []byteRange, root *box) error {
	if len(chunks) == 0 {
		return errors.New("file has no samples")
	}
	mdats := root.listChildren("mdat")
	var totalSize int64
	for _, chunk := range chunks {
		index := sort.Search(len(mdats), func(index int) bool { return mdats[index].payload.getEnd() > chunk.offset })
		if index == len(mdats) || !mdats[index].payload.containsRange(chunk) {
			return fmt.Errorf("chunk of %d bytes at offset %d is outside mdat", chunk.size, chunk.offset)
		}
		totalSize += chunk.size
	}
	if totalSize > root.payload.size {
		return fmt.Errorf("chunks total %d bytes in a file of %d bytes", totalSize, root.payload.size)
	}
	return nil
}

// containsRange avoids inner.getEnd, which an untrusted offset or size could overflow.
func (r byteRange) containsRange(inner byteRange) bool {
	return inner.offset >= r.offset && inner.size >= 0 && inner.size <= r.getEnd()-inner.offset
}
