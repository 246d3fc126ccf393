package mediatest

import (
	"cmp"
	"slices"
)

// Contents of a fixture from BuildVideo, for finding them in an output.
const (
	VideoSample  = "<video sample>"
	SoundSample  = "<sound sample>"
	DeviceName   = "Acme"
	CreationTime = "\xe1\xe2\xe3\xe4"
)

const (
	timescale      = 1000
	fixedPointOne  = 1 << 16
	boxHeaderSize  = 8
	metadataSample = "GPS5" + Location
)

// VideoOptions varies BuildVideo. The zero value is an upright one-second H.264 file of 64 × 48 pixels.
type VideoOptions struct {
	DurationSeconds int
	Codec           string
	IsRotated       bool
	IsFragmented    bool
	// EditSeconds, if positive, trims playback with an edit list.
	EditSeconds int
	// SamplePaddingBytes lengthens the video sample.
	SamplePaddingBytes int
}

type trackFixture struct {
	id          int
	handlerType string
	sampleEntry []byte
	sample      string
}

// BuildVideo returns an MP4 whose video, sound and metadata tracks have one undecodable sample each.
// Location appears in udta, in the metadata sample and, unless fragmented, in unreferenced bytes of mdat.
func BuildVideo(options VideoOptions) []byte {
	options.DurationSeconds = cmp.Or(options.DurationSeconds, 1)
	tracks := []trackFixture{
		{
			1,
			"vide",
			buildVideoEntry(cmp.Or(options.Codec, "avc1")),
			VideoSample + string(make([]byte, options.SamplePaddingBytes)),
		},
		{2, "meta", BuildBox("gpmd", 0, 1), metadataSample},
		{3, "soun", BuildBox("mp4a", 0, 1, 0, DeviceName, uint16(1), uint16(16), 0, 0), SoundSample},
	}
	ftyp := BuildBox("ftyp", "isom", 0, "isom")
	if options.IsFragmented {
		return slices.Concat(ftyp, buildFragmentedMovie(options, tracks))
	}
	var samples, traks []byte
	for _, track := range tracks {
		traks = append(traks, buildTrak(options, track,
			BuildBox("stts", 0, 1, 1, options.DurationSeconds*timescale),
			BuildBox("stsc", 0, 1, 1, 1, 1),
			BuildBox("stsz", 0, 0, 1, len(track.sample)),
			BuildBox("stco", 0, 1, len(ftyp)+boxHeaderSize+len(samples)),
		)...)
		samples = append(samples, track.sample+Location...)
	}
	return slices.Concat(
		ftyp,
		BuildBox("mdat", samples),
		buildMoov(cmp.Or(options.EditSeconds, options.DurationSeconds), traks),
	)
}

// BuildBox returns a box whose payload is EncodeFields(fields...).
func BuildBox(boxType string, fields ...any) []byte {
	payload := EncodeFields(fields...)
	return EncodeFields(boxHeaderSize+len(payload), boxType, payload)
}

func buildFragmentedMovie(options VideoOptions, tracks []trackFixture) []byte {
	const defaultBaseIsMoof, dataOffsetAndSizePresent = 0x020000, 0x000201
	var traks, defaults, fragments []byte
	for _, track := range tracks {
		traks = append(traks, buildTrak(options, track,
			BuildBox("stts", 0, 0), BuildBox("stsc", 0, 0), BuildBox("stsz", 0, 0, 0), BuildBox("stco", 0, 0))...)
		defaults = append(defaults, BuildBox("trex", 0, track.id, 1, options.DurationSeconds*timescale, 0, 0)...)
		buildMoof := func(dataOffset int) []byte {
			return BuildBox("moof", BuildBox("mfhd", 0, track.id), BuildBox("traf",
				BuildBox("tfhd", defaultBaseIsMoof, track.id),
				BuildBox("trun", dataOffsetAndSizePresent, 1, dataOffset, len(track.sample))))
		}
		fragments = slices.Concat(fragments, buildMoof(len(buildMoof(0))+boxHeaderSize), BuildBox("mdat", track.sample))
	}
	return slices.Concat(buildMoov(0, slices.Concat(traks, BuildBox("mvex", defaults))), fragments)
}

func buildMoov(durationSeconds int, children []byte) []byte {
	return BuildBox("moov",
		BuildBox("mvhd", 0, CreationTime, CreationTime, timescale, durationSeconds*timescale, [80]byte{}),
		children,
		BuildBox("udta", BuildBox("\xa9xyz", uint16(len(Location)), uint16(0), Location)))
}

func buildTrak(options VideoOptions, track trackFixture, sampleTables ...[]byte) []byte {
	matrix := [9]int32{0: fixedPointOne, 4: fixedPointOne, 8: 1 << 30}
	if options.IsRotated {
		matrix = RotatedMatrix
	}
	var edts []byte
	if options.EditSeconds > 0 {
		edts = BuildBox("edts", BuildBox("elst", 0, 1, options.EditSeconds*timescale, 0, fixedPointOne))
	}
	return BuildBox("trak",
		BuildBox("tkhd", 3, CreationTime, CreationTime, track.id, [24]byte{}, matrix, 64*fixedPointOne, 48*fixedPointOne),
		edts,
		BuildBox("mdia",
			BuildBox("mdhd", 0, CreationTime, CreationTime, timescale, 0, 0),
			BuildBox("hdlr", 0, 0, track.handlerType, [12]byte{}, DeviceName),
			BuildBox("minf", BuildBox("stbl", BuildBox("stsd", 0, 1, track.sampleEntry), slices.Concat(sampleTables...)))))
}

// RotatedMatrix is the track matrix of a video rotated by 90°.
var RotatedMatrix = [9]int32{1: fixedPointOne, 3: -fixedPointOne, 8: 1 << 30}

func buildVideoEntry(codec string) []byte {
	compressorName := EncodeFields(byte(len(DeviceName)), DeviceName, make([]byte, 31-len(DeviceName)))
	return BuildBox(
		codec,
		0,
		1,
		0,
		DeviceName,
		[26]byte{},
		compressorName,
		0,
		BuildBox("avcC", 1),
		BuildBox("uuid", Location),
	)
}
