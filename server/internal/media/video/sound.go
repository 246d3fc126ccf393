package video

// packetLayout gives the true size of QuickTime sound whose stsz declares one byte per sample,
// as cameras write it for uncompressed audio.
type packetLayout struct {
	samplesPerPacket, bytesPerPacket int64
}

var unpackedLayout = packetLayout{samplesPerPacket: 1, bytesPerPacket: 1}

type soundEntry struct {
	_             [8]byte
	Version       uint16
	_             [6]byte
	ChannelCount  uint16
	BitsPerSample uint16
	_             [8]byte
}

type soundEntryVersion1 struct {
	_                soundEntry
	SamplesPerPacket uint32
	_                uint32
	BytesPerFrame    uint32
}

func (p *parser) readPacketLayout(entryBox *box) (packetLayout, error) {
	var entry soundEntry
	if err := p.readFields(entryBox, &entry); err != nil {
		return packetLayout{}, err
	}
	channelCount := int64(entry.ChannelCount)
	switch {
	case entry.Version == 1:
		var extended soundEntryVersion1
		err := p.readFields(entryBox, &extended)
		return packetLayout{max(int64(extended.SamplesPerPacket), 1), int64(extended.BytesPerFrame)}, err
	case entryBox.boxType == "ulaw" || entryBox.boxType == "alaw":
		// These declare 16 bits, their size after decoding, and store 8.
		return packetLayout{1, channelCount}, nil
	case entry.Version == 0:
		return packetLayout{1, channelCount * int64(entry.BitsPerSample) / 8}, nil
	default:
		return unpackedLayout, nil
	}
}
