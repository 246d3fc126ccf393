- slug: edible-onset
  category: basics
  text: How long can swallowed cannabis take to begin working?
  options:
    - Up to 15 minutes
    - Up to 5 minutes
    - Up to 25 minutes
    - Up to 2 hours
  correctIndex: 3
  explanation: It takes 30 minutes to 2 hours to begin, and up to 4 hours to peak.
  article: inhaled-or-eaten

- slug: inhaled-peak
  category: basics
  text: When is inhaled cannabis usually at its strongest?
  options:
    - After 10 to 30 minutes
    - After 2 hours
    - After 4 hours
    - Within 10 seconds
  correctIndex: 0
  explanation: It starts within seconds to minutes, but the peak comes later.
  article: inhaled-or-eaten

- slug: edible-organ
  category: basics
  text: Which organ turns swallowed THC into a stronger compound?
  options:
    - The kidneys
    - The liver
    - The pancreas
    - The lungs
  correctIndex: 1
  explanation: The liver turns THC into 11-hydroxy-THC, one reason why edibles feel different.
  article: inhaled-or-eaten

- slug: after-effects
  category: basics
  text: How long can the after-effects of cannabis last?
  options:
    - Up to 4 hours
    - Up to 8 hours
    - Up to 2 hours
    - Up to 24 hours
  correctIndex: 3
  explanation: Whether it is inhaled or swallowed, after-effects can reach into the next day.
  article: inhaled-or-eaten

- slug: indica-sativa
  category: basics
  text: How well do “indica” and “sativa” predict a plant’s chemistry?
  options:
    - Well, but only for CBD
    - Well, but only for THC
    - Poorly
    - Almost perfectly
  correctIndex: 2
  explanation: Research from 2021 found the labels a poor guide to both genetics and chemistry.
  article: reading-a-label

- slug: leaflet
  category: basics
  text: What must an association’s leaflet state?
  options:
    - The main terpene
    - The grower’s name
    - THC and CBD content
    - The expected mood
  correctIndex: 2
  explanation: It also gives the weight, variety, harvest date, best-before date and warnings.
  article: reading-a-label

- slug: hashish
  category: basics
  text: What is hashish?
  options:
    - Dried roots
    - Pressed resin
    - Fermented leaves
    - Ground seeds
  correctIndex: 1
  explanation: Hashish is the plant’s resin. In Europe it is on average stronger than flower.
  article: extracts-overview

- slug: shatter-names
  category: basics
  text: What do the names shatter, wax and budder describe?
  options:
    - Country of origin
    - Aroma
    - Texture
    - Legal status
  correctIndex: 2
  explanation: All three are very strong solvent extracts, named for how they look and feel.
  article: extracts-overview

- slug: kief
  category: basics
  text: What is kief?
  options:
    - A powder of resin glands
    - A young cutting
    - A kind of pipe
    - A hemp seed oil
  correctIndex: 0
  explanation: Kief is the loose powder of the plant’s resin glands.
  article: extracts-overview

- slug: hemp-threshold
  category: basics
  text: Besides low THC, what must be true of hemp products in Germany?
  options:
    - Misuse for intoxication is ruled out
    - They are sold in pharmacies
    - They contain no CBD
    - They are certified organic
  correctIndex: 0
  explanation: A THC level of 0.3% or less is not enough by itself.
  article: hemp-and-cbd

- slug: edible-duration
  category: basics
  text: How long can the main effects of an edible last?
  options:
    - Up to 1 hour
    - Up to 5 hours
    - Up to 3 hours
    - Up to 12 hours
  correctIndex: 3
  explanation: Something eaten in the evening can still be working at breakfast.
  article: inhaled-or-eaten
