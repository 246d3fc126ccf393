package video

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"io"

	"github.com/abema/go-mp4"
)

type byteRange struct {
	offset, size int64
}

func (r byteRange) getEnd() int64 {
	return r.offset + r.size
}

type box struct {
	boxType         string
	header, payload byteRange
	children        []*box
	isSampleEntry   bool
	// A dropped box is written as a zeroed free box of the same size.
	isDropped bool
}

// listChildren returns the kept children of type boxType.
func (b *box) listChildren(boxType string) []*box {
	var matches []*box
	for _, child := range b.children {
		if child.boxType == boxType && !child.isDropped {
			matches = append(matches, child)
		}
	}
	return matches
}

// findDescendant returns the first box at path. A missing box is returned empty, and fails to unmarshal.
func (b *box) findDescendant(path ...string) *box {
	current := b
	for _, boxType := range path {
		matches := current.listChildren(boxType)
		if len(matches) == 0 {
			return &box{boxType: path[len(path)-1]}
		}
		current = matches[0]
	}
	return current
}

func (b *box) isEmpty() bool {
	return b.payload.size == 0
}

// readChildren descends only into allowed containers, so the allowlist bounds the recursion depth.
func (p *parser) readChildren(parent *box) error {
	offset, end := parent.payload.offset+parent.getFieldsSize(), parent.payload.getEnd()
	for end-offset >= mp4.SmallHeaderSize {
		child, err := p.readBoxHeader(byteRange{offset, end - offset})
		if err != nil && parent.boxType == rootBoxType {
			// The rest is a vendor's trailer. If it is a truncated mdat, validateChunks fails.
			return nil
		}
		if err != nil {
			return err
		}
		if err := p.addChild(parent, child); err != nil {
			return err
		}
		offset = child.payload.getEnd()
	}
	return nil
}

func (p *parser) addChild(parent, child *box) error {
	if p.boxCount++; p.boxCount > maxBoxCount {
		return fmt.Errorf("file has more than %d boxes", maxBoxCount)
	}
	child.isSampleEntry = parent.boxType == "stsd"
	child.isDropped = !parent.allowsChild(child.boxType)
	parent.children = append(parent.children, child)
	if child.isDropped || child.boxType == "mdat" {
		return nil
	}
	if child.payload.size > maxBoxBytes {
		return fmt.Errorf("box %q has %d bytes, limit is %d", child.boxType, child.payload.size, maxBoxBytes)
	}
	return p.readChildren(child)
}

// readBoxHeader reads the box at the start of available, and checks that it fits.
func (p *parser) readBoxHeader(available byteRange) (*box, error) {
	info, err := mp4.ReadBoxInfo(io.NewSectionReader(p.source, available.offset, available.size))
	if err != nil {
		return nil, fmt.Errorf("read box header at offset %d: %w", available.offset, err)
	}
	if info.Size < info.HeaderSize || info.Size > uint64(available.size) {
		return nil, fmt.Errorf("box at offset %d has size %d, parent has %d bytes left",
			available.offset, info.Size, available.size)
	}
	header := byteRange{available.offset, int64(info.HeaderSize)}
	payload := byteRange{header.getEnd(), int64(info.Size) - header.size}
	return &box{boxType: string(info.Type[:]), header: header, payload: payload}, nil
}

// unmarshalChildren decodes the child of parent that has each destination's box type.
func (p *parser) unmarshalChildren(parent *box, destinations ...mp4.IBox) error {
	for _, destination := range destinations {
		if err := p.unmarshalBox(parent.findDescendant(destination.GetType().String()), destination); err != nil {
			return err
		}
	}
	return nil
}

func (p *parser) unmarshalBox(b *box, destination mp4.IBox) error {
	if b.isEmpty() {
		return fmt.Errorf("box %q is missing or empty", b.boxType)
	}
	payload, err := readRange(p.source, b.payload)
	if err != nil {
		return err
	}
	if _, err := mp4.Unmarshal(bytes.NewReader(payload), uint64(len(payload)), destination, mp4.Context{}); err != nil {
		return fmt.Errorf("unmarshal box %q: %w", b.boxType, err)
	}
	return nil
}

// readFields decodes the start of the payload into destination, a pointer to a fixed-size struct.
func (p *parser) readFields(b *box, destination any) error {
	payload := io.NewSectionReader(p.source, b.payload.offset, b.payload.size)
	if err := binary.Read(payload, binary.BigEndian, destination); err != nil {
		return fmt.Errorf("read fields of box %q: %w", b.boxType, err)
	}
	return nil
}

func readRange(source io.ReaderAt, section byteRange) ([]byte, error) {
	content := make([]byte, section.size)
	if _, err := io.ReadFull(io.NewSectionReader(source, section.offset, section.size), content); err != nil {
		return nil, fmt.Errorf("read %d bytes at offset %d: %w", section.size, section.offset, err)
	}
	return content, nil
}
