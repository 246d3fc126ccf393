package apptest

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDeletingAllRowsLeavesNoSpotCells(t *testing.T) {
	server := NewServer(t)
	server.CreateMember(t).CreateSpot(t, WithPublicVisibility)

	deleteAllRows(t, server.DB)

	assert.Zero(t, server.CountRows(t, "spot_cells"))
}
