package video

import (
	"slices"
	"strings"
)

const (
	// rootBoxType stands for the file. Its length keeps it distinct from every real type.
	rootBoxType = "(root)"

	entryListHeaderSize  = 8
	videoEntryHeaderSize = 78
	fullBoxHeaderSize    = 4
	handlerTypeEndOffset = 12
	vendorOffset         = 12
	vendorSize           = 4
	compressorNameOffset = 42
	compressorNameSize   = 32
)

// Motion JPEG is absent because each of its frames can carry EXIF.
var videoEntryTypes = strings.Fields("avc1 avc3 hvc1 hev1 dvh1 dvhe dva1 dvav av01 vp08 vp09 mp4v")

var videoEntryChildTypes = strings.Fields(
	"avcC hvcC av1C vpcC esds dvcC dvvC colr pasp clap fiel mdcv clli amve btrt lhvC vexu hfov")

var childTypesByContainer = map[string][]string{
	rootBoxType: strings.Fields("ftyp moov mdat moof sidx"),
	"moov":      strings.Fields("mvhd trak mvex"),
	"mvex":      strings.Fields("mehd trex"),
	"trak":      strings.Fields("tkhd edts mdia"),
	"edts":      strings.Fields("elst"),
	"mdia":      strings.Fields("mdhd hdlr minf"),
	"minf":      strings.Fields("vmhd smhd hdlr dinf stbl"),
	"dinf":      strings.Fields("dref"),
	"dref":      {"url ", "alis"},
	"stbl":      strings.Fields("stsd stts ctts cslg stss stps sdtp stsc stsz stco co64 sgpd sbgp csgm"),
	"moof":      strings.Fields("mfhd traf"),
	"traf":      strings.Fields("tfhd tfdt trun sdtp sgpd sbgp"),
}

func (b *box) isVideoEntry() bool {
	return b.isSampleEntry && slices.Contains(videoEntryTypes, b.boxType)
}

func (b *box) allowsChild(childType string) bool {
	if b.isVideoEntry() {
		return slices.Contains(videoEntryChildTypes, childType)
	}
	// Sound entries of any codec are kept; readTracks checks the codec of the video track.
	return b.boxType == "stsd" || slices.Contains(childTypesByContainer[b.boxType], childType)
}

// getFieldsSize returns how many payload bytes precede the first child: all of them for a leaf box.
func (b *box) getFieldsSize() int64 {
	switch {
	case b.isVideoEntry():
		return min(videoEntryHeaderSize, b.payload.size)
	case b.isSampleEntry:
		return b.payload.size
	case b.boxType == "stsd" || b.boxType == "dref":
		return min(entryListHeaderSize, b.payload.size)
	case childTypesByContainer[b.boxType] != nil:
		return 0
	default:
		return b.payload.size
	}
}

// clearIdentifyingFields zeroes timestamps, file paths, and handler, vendor and compressor names.
func (b *box) clearIdentifyingFields(fields []byte) {
	clearRange := func(offset, size int) {
		clear(fields[min(offset, len(fields)):min(offset+size, len(fields))])
	}
	if b.isVideoEntry() {
		clearRange(compressorNameOffset, compressorNameSize)
	}
	if b.isSampleEntry {
		clearRange(vendorOffset, vendorSize)
		return
	}
	switch b.boxType {
	case "mvhd", "tkhd", "mdhd":
		timestampSize := 4
		if isVersion1 := len(fields) > 0 && fields[0] == 1; isVersion1 {
			timestampSize = 8
		}
		clearRange(fullBoxHeaderSize, 2*timestampSize)
	case "hdlr":
		clearRange(handlerTypeEndOffset, len(fields))
	case "url ", "alis":
		clearRange(fullBoxHeaderSize, len(fields))
	}
}
