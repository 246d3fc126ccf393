package apptest

import (
	"bytes"
	"context"
	"sync"
	"sync/atomic"
	"time"

	"gorm.io/gorm/logger"
)

// LogBuffer collects the server's log. It is safe for concurrent use.
type LogBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *LogBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(line)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}

// statementCounter is a GORM logger that only counts.
type statementCounter struct {
	logger.Interface
	count atomic.Int64
}

func newStatementCounter() *statementCounter {
	return &statementCounter{Interface: logger.Discard}
}

func (c *statementCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	c.count.Add(1)
}
