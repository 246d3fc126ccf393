package relationship_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestBlockingBackAnswersLikeBlockingMissingAccount(t *testing.T) {
	blocker, blocked := createPair(t)
	blocker.BlockUser(t, blocked.ID)

	expected := blocked.Put(t, "/users/"+uuid.NewString()+"/block", nil)

	assert.Equal(t, expected, blocked.Put(t, "/users/"+blocker.ID.String()+"/block", nil))
}
