package video

import (
	"errors"
	"fmt"

	"github.com/abema/go-mp4"
)

type track struct {
	header      mp4.Tkhd
	mediaHeader mp4.Mdhd
	hasEditList bool
	// sampleDuration is the sum over all samples, in units of mediaHeader.Timescale.
	sampleDuration   float64
	fragmentDefaults mp4.Trex
}

// readTracks keeps the first video track and every sound track, and drops the others.
func (p *parser) readTracks(moov *box) error {
	for _, trak := range moov.listChildren("trak") {
		var handler struct {
			_    [8]byte
			Type [4]byte
		}
		err := p.readFields(trak.findDescendant("mdia", "hdlr"), &handler)
		if err != nil {
			return err
		}
		switch handlerType := string(handler.Type[:]); {
		case handlerType == "vide" && p.videoTrack == nil:
			err = p.readVideoTrack(trak)
		case handlerType == "soun":
			err = p.readSoundTrack(trak)
		default:
			trak.isDropped = true
		}
		if err != nil {
			return err
		}
	}
	if p.videoTrack == nil {
		return errors.New("file has no video track")
	}
	return nil
}

func listSampleEntries(trak *box) ([]*box, error) {
	entries := trak.findDescendant("mdia", "minf", "stbl", "stsd").children
	if len(entries) == 0 {
		return nil, fmt.Errorf("track at offset %d has no sample entry", trak.header.offset)
	}
	return entries, nil
}

func (p *parser) readVideoTrack(trak *box) error {
	entries, err := listSampleEntries(trak)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		if !entry.isVideoEntry() {
			return fmt.Errorf("video codec %q is not allowed", entry.boxType)
		}
	}
	p.videoTrack, err = p.readTrack(trak, unpackedLayout)
	return err
}

func (p *parser) readSoundTrack(trak *box) error {
	entries, err := listSampleEntries(trak)
	if err != nil {
		return err
	}
	layout, err := p.readPacketLayout(entries[0])
	if err != nil {
		return err
	}
	_, err = p.readTrack(trak, layout)
	return err
}

func (p *parser) readTrack(trak *box, layout packetLayout) (*track, error) {
	result := &track{hasEditList: !trak.findDescendant("edts", "elst").isEmpty()}
	stbl := trak.findDescendant("mdia", "minf", "stbl")
	var durations mp4.Stts
	if err := errors.Join(
		p.unmarshalChildren(trak, &result.header),
		p.unmarshalChildren(trak.findDescendant("mdia"), &result.mediaHeader),
		p.unmarshalChildren(stbl, &durations),
		p.readChunks(stbl, layout),
	); err != nil {
		return nil, err
	}
	if result.mediaHeader.Timescale == 0 {
		return nil, fmt.Errorf("track %d has timescale 0", result.header.TrackID)
	}
	for _, entry := range durations.Entries {
		result.sampleDuration += float64(entry.SampleCount) * float64(entry.SampleDelta)
	}
	p.tracksByID[result.header.TrackID] = result
	return result, nil
}

func (t *track) getDisplaySize() (width, height int) {
	width, height = int(t.header.GetWidthInt()), int(t.header.GetHeightInt())
	// A rotation by 90° or 270° has zeroes on the matrix diagonal.
	if t.header.Matrix[0] == 0 && t.header.Matrix[4] == 0 {
		return height, width
	}
	return width, height
}

// computeDuration returns the seconds of the longest kept track. It trusts mvhd only where an
// edit list trims the samples, and never in a fragmented file, whose mvhd omits the fragments.
func (p *parser) computeDuration(root *box) (float64, error) {
	var header mp4.Mvhd
	if err := p.unmarshalChildren(root.findDescendant("moov"), &header); err != nil {
		return 0, err
	}
	if header.Timescale == 0 {
		return 0, errors.New("movie has timescale 0")
	}
	isFragmented := !root.findDescendant("moof").isEmpty()
	var maxSeconds float64
	for _, kept := range p.tracksByID {
		seconds := kept.sampleDuration / float64(kept.mediaHeader.Timescale)
		if kept.hasEditList && !isFragmented {
			seconds = float64(header.GetDuration()) / float64(header.Timescale)
		}
		maxSeconds = max(maxSeconds, seconds)
	}
	return maxSeconds, nil
}
