package model

import "slices"

// Interest is a topic that members choose. A post with one of its hashtags counts towards it.
type Interest struct {
	ID       string
	Name     string
	Hashtags []string
}

// Interests lists every topic. Stored masks use the index as the bit, so only append to it.
var Interests = []Interest{
	{"growing", "Growing", []string{"homegrow", "grow", "seedling", "balcony", "harvest", "garden"}},
	{"cooking", "Cooking", []string{"recipe", "kitchen", "baking", "homemade", "breakfast"}},
	{"terpenes", "Terpenes", []string{"aroma", "limonene", "myrcene", "pinene", "linalool"}},
	{"outdoors", "Outdoors", []string{"hiking", "nature", "forest", "lake", "sunset", "picnic"}},
	{"law", "Law", []string{"legal", "kcang", "cang", "policy"}},
	{"wellbeing", "Wellbeing", []string{"mindful", "sleep", "selfcare", "journaling", "tbreak"}},
	{"hemp", "Hemp", []string{"hanf", "hempseed", "fibre"}},
	{"city", "City life", []string{"citylife", "berlin", "hamburg", "köln", "leipzig", "münchen"}},
	{"science", "Science", []string{"research", "cannabinoids", "lab"}},
	{"safety", "Safer use", []string{"safer_use", "saferuse", "drugchecking", "firstaid"}},
}

// BuildInterestMask returns one bit for each interest that a word names, by id or by one of its hashtags.
func BuildInterestMask(words []string) int64 {
	var mask int64
	for index, interest := range Interests {
		for _, word := range words {
			if word == interest.ID || slices.Contains(interest.Hashtags, word) {
				mask |= 1 << index
			}
		}
	}
	return mask
}
