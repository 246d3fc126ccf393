package video

import (
	"cmp"
	"fmt"

	"github.com/abema/go-mp4"
)

const (
	trunDataOffsetPresent     = 0x000001
	trunSampleDurationPresent = 0x000100
	trunSampleSizePresent     = 0x000200
)

// readFragments appends the chunks of a fragmented file, and drops the boxes of dropped tracks.
func (p *parser) readFragments(root *box) error {
	for _, trex := range root.findDescendant("moov", "mvex").listChildren("trex") {
		var defaults mp4.Trex
		if err := p.unmarshalBox(trex, &defaults); err != nil {
			return err
		}
		if kept, ok := p.tracksByID[defaults.TrackID]; ok {
			kept.fragmentDefaults = defaults
		} else {
			trex.isDropped = true
		}
	}
	for _, moof := range root.listChildren("moof") {
		if err := p.readFragment(moof); err != nil {
			return err
		}
	}
	return nil
}

func (p *parser) readFragment(moof *box) error {
	// Without a base offset of its own, a track fragment's data follows that of the previous one.
	dataOffset, isPreviousDropped := moof.header.offset, false
	for _, traf := range moof.listChildren("traf") {
		var header mp4.Tfhd
		err := p.unmarshalChildren(traf, &header)
		if err != nil {
			return err
		}
		switch {
		case p.tracksByID[header.TrackID] == nil:
			traf.isDropped, isPreviousDropped = true, true
			continue
		case header.CheckFlag(mp4.TfhdBaseDataOffsetPresent):
			dataOffset = int64(header.BaseDataOffset)
		case header.CheckFlag(mp4.TfhdDefaultBaseIsMoof):
			dataOffset = moof.header.offset
		case isPreviousDropped:
			return fmt.Errorf("data offset of track %d depends on a dropped track", header.TrackID)
		}
		isPreviousDropped = false
		if dataOffset, err = p.readRuns(traf, &header, dataOffset); err != nil {
			return err
		}
	}
	return nil
}

// readRuns appends one chunk per trun box, and returns the offset after the last one.
func (p *parser) readRuns(traf *box, header *mp4.Tfhd, baseOffset int64) (int64, error) {
	kept := p.tracksByID[header.TrackID]
	defaults := mp4.TrunEntry{
		SampleDuration: cmp.Or(header.DefaultSampleDuration, kept.fragmentDefaults.DefaultSampleDuration),
		SampleSize:     cmp.Or(header.DefaultSampleSize, kept.fragmentDefaults.DefaultSampleSize),
	}
	offset := baseOffset
	for _, trun := range traf.listChildren("trun") {
		run, err := p.unmarshalRun(trun)
		if err != nil {
			return 0, err
		}
		if run.CheckFlag(trunDataOffsetPresent) {
			offset = baseOffset + int64(run.DataOffset)
		}
		size, duration := sumRun(run, defaults)
		p.addChunk(byteRange{offset, size})
		kept.sampleDuration += duration
		offset += size
	}
	return offset, nil
}

// unmarshalRun checks the sample count first: entries can be zero bytes long, so the box size does not bound it.
func (p *parser) unmarshalRun(trun *box) (*mp4.Trun, error) {
	var prefix struct{ _, SampleCount uint32 }
	if err := p.readFields(trun, &prefix); err != nil {
		return nil, err
	}
	if err := p.countSamples(int64(prefix.SampleCount)); err != nil {
		return nil, err
	}
	var run mp4.Trun
	return &run, p.unmarshalBox(trun, &run)
}

func sumRun(run *mp4.Trun, defaults mp4.TrunEntry) (size int64, duration float64) {
	size = int64(run.SampleCount) * int64(defaults.SampleSize)
	if run.CheckFlag(trunSampleSizePresent) {
		size = 0
	}
	duration = float64(run.SampleCount) * float64(defaults.SampleDuration)
	if run.CheckFlag(trunSampleDurationPresent) {
		duration = 0
	}
	// An entry's field is zero when its flag is absent.
	for _, entry := range run.Entries {
		size += int64(entry.SampleSize)
		duration += float64(entry.SampleDuration)
	}
	return size, duration
}
