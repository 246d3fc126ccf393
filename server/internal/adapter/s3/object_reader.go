package s3

import (
	"fmt"
	"io"
)

// objectReader makes an object seekable: the first Read after a Seek starts a ranged request.
type objectReader struct {
	size      int64
	offset    int64
	openRange func(offset int64) (io.ReadCloser, error)
	body      io.ReadCloser
}

func (r *objectReader) Read(buffer []byte) (int, error) {
	if r.offset >= r.size {
		return 0, io.EOF
	}
	if r.body == nil {
		body, err := r.openRange(r.offset)
		if err != nil {
			return 0, err
		}
		r.body = body
	}
	byteCount, err := r.body.Read(buffer)
	r.offset += int64(byteCount)
	return byteCount, err
}

func (r *objectReader) Seek(offset int64, whence int) (int64, error) {
	switch whence {
	case io.SeekCurrent:
		offset += r.offset
	case io.SeekEnd:
		offset += r.size
	}
	if offset < 0 {
		return 0, fmt.Errorf("seek to negative offset %d", offset)
	}
	r.offset = offset
	return offset, r.Close()
}

func (r *objectReader) Close() error {
	if r.body == nil {
		return nil
	}
	err := r.body.Close()
	r.body = nil
	return err
}
