package video

import (
	"fmt"
	"io"
	"os"
)

const copyBufferSize = 256 << 10

// WriteSanitized writes the movie without its metadata to destination, which must be empty.
func (m *Movie) WriteSanitized(destination *os.File) error {
	boxes := m.root.children
	for boxes[len(boxes)-1].isDropped {
		boxes = boxes[:len(boxes)-1]
	}
	size := boxes[len(boxes)-1].payload.getEnd()
	if err := destination.Truncate(size); err != nil {
		return fmt.Errorf("extend destination to %d bytes: %w", size, err)
	}
	if err := m.writeBoxes(destination, boxes); err != nil {
		return err
	}

	buffer := make([]byte, copyBufferSize)
	for _, chunk := range m.chunks {
		samples := io.NewSectionReader(m.source, chunk.offset, chunk.size)
		if _, err := io.CopyBuffer(io.NewOffsetWriter(destination, chunk.offset), samples, buffer); err != nil {
			return fmt.Errorf("copy chunk at offset %d: %w", chunk.offset, err)
		}
	}
	return nil
}

func (m *Movie) writeBoxes(destination io.WriterAt, boxes []*box) error {
	for _, current := range boxes {
		content, err := m.readSanitizedBox(current)
		if err != nil {
			return err
		}
		if _, err := destination.WriteAt(content, current.header.offset); err != nil {
			return fmt.Errorf("write box %q: %w", current.boxType, err)
		}
		if current.isDropped {
			continue
		}
		if err := m.writeBoxes(destination, current.children); err != nil {
			return err
		}
	}
	return nil
}

// readSanitizedBox returns the header and fields of b, without its children or samples.
func (m *Movie) readSanitizedBox(b *box) ([]byte, error) {
	section := b.header
	if !b.isDropped && b.boxType != "mdat" {
		section.size += b.getFieldsSize()
	}
	content, err := readRange(m.source, section)
	if err != nil {
		return nil, err
	}
	if b.isDropped {
		copy(content[4:8], "free")
	}
	b.clearIdentifyingFields(content[b.header.size:])
	return content, nil
}
