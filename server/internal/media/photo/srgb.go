package photo

import (
	"image"
	"math"
)

// maxLinearLevel gives the darkest 8-bit sRGB step five linear levels.
const maxLinearLevel = 1<<14 - 1

// xyzToLinearSRGB is Bradford-adapted to D50, the white point of ICC primaries.
var xyzToLinearSRGB = [3][3]float64{
	{3.1338561, -1.6168667, -0.4906146},
	{-0.9787684, 1.9161415, 0.0334540},
	{0.0719453, -0.2289914, 1.4052427},
}

var srgbByLinearLevel = buildSRGBTable()

// convertToSRGB converts pixels in place, and clips colours outside the sRGB gamut.
func (p colorProfile) convertToSRGB(pixels *image.NRGBA) {
	var matrix [3][3]float64
	var linearTables [3][256]float64
	for channel := range 3 {
		for row := range 3 {
			matrix[row][channel] = computeDotProduct(xyzToLinearSRGB[row], p.primaries[channel])
		}
		for value := range 256 {
			linearTables[channel][value] = clampToUnit(p.curves[channel](float64(value) / 255))
		}
	}
	for offset := 0; offset < len(pixels.Pix); offset += 4 {
		pixel := pixels.Pix[offset : offset+3]
		linear := [3]float64{linearTables[0][pixel[0]], linearTables[1][pixel[1]], linearTables[2][pixel[2]]}
		for channel := range pixel {
			level := clampToUnit(computeDotProduct(matrix[channel], linear)) * maxLinearLevel
			pixel[channel] = srgbByLinearLevel[int(level+0.5)]
		}
	}
}

func buildSRGBTable() []byte {
	table := make([]byte, maxLinearLevel+1)
	for level := range table {
		linear := float64(level) / maxLinearLevel
		encoded := 12.92 * linear
		if linear > 0.0031308 {
			encoded = 1.055*math.Pow(linear, 1/2.4) - 0.055
		}
		table[level] = byte(math.Round(encoded * 255))
	}
	return table
}

func computeDotProduct(left, right [3]float64) float64 {
	return left[0]*right[0] + left[1]*right[1] + left[2]*right[2]
}

func clampToUnit(value float64) float64 {
	return min(max(value, 0), 1)
}
