package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSmallHeapGrowsByTheMinimumByteCount(t *testing.T) {
	assert.Equal(t, 400, computeGCPercent(minHeapGrowthBytes/4))
}

func TestLargeHeapGrowsByTheMinimumPercent(t *testing.T) {
	assert.Equal(t, minGCPercent, computeGCPercent(10*minHeapGrowthBytes))
}
