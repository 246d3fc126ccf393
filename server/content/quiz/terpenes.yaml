- slug: lavender
  category: terpenes
  text: Which terpene smells of lavender?
  options:
    - Myrcene
    - Humulene
    - Pinene
    - Linalool
  correctIndex: 3
  explanation: Linalool is also found in basil and hops.
  article: terpenes

- slug: lemon-peel
  category: terpenes
  text: Which terpene is typical of lemon peel?
  options:
    - Humulene
    - Bisabolol
    - Borneol
    - Limonene
  correctIndex: 3
  explanation: Limonene is also found in juniper and peppermint.
  article: terpenes

- slug: pepper
  category: terpenes
  text: Which terpene gives black pepper its woody, spicy note?
  options:
    - Caryophyllene
    - Geraniol
    - Bisabolol
    - Valencene
  correctIndex: 0
  explanation: Cloves and cinnamon contain caryophyllene too.
  article: terpenes

- slug: conifers
  category: terpenes
  text: Which terpene smells fresh and sharp, like conifers?
  options:
    - Pinene
    - Linalool
    - Geraniol
    - Valencene
  correctIndex: 0
  explanation: You can also meet pinene in rosemary, dill and basil.
  article: terpenes

- slug: mango
  category: terpenes
  text: Which earthy terpene do hops and mango share?
  options:
    - Borneol
    - Camphene
    - Myrcene
    - Eucalyptol
  correctIndex: 2
  explanation: Myrcene smells of earth and musk, with a little fruit.
  article: terpenes

- slug: rose
  category: terpenes
  text: Which terpene smells of roses?
  options:
    - Camphene
    - Geraniol
    - Pinene
    - Humulene
  correctIndex: 1
  explanation: Geraniol also has notes of geranium and peach.
  article: terpenes

- slug: chamomile
  category: terpenes
  text: Which mild, sweet terpene is typical of chamomile?
  options:
    - Limonene
    - Bisabolol
    - Valencene
    - Camphene
  correctIndex: 1
  explanation: Bisabolol belongs to the floral family on our wheel.
  article: terpenes

- slug: valencene
  category: terpenes
  text: What does valencene smell of?
  options:
    - Sweet orange
    - Camphor
    - Damp forest
    - Black pepper
  correctIndex: 0
  explanation: It is found in Valencia oranges.
  article: terpenes

- slug: cool-note
  category: terpenes
  text: Which terpene smells cool and minty?
  options:
    - Myrcene
    - Geraniol
    - Eucalyptol
    - Caryophyllene
  correctIndex: 2
  explanation: Eucalyptol is found in eucalyptus, sage and tea tree.
  article: terpenes

- slug: aroma-limits
  category: terpenes
  text: What does a pleasant aroma prove about a sample’s purity?
  options:
    - It has no synthetic cannabinoids
    - Nothing
    - It was tested
    - It has no additives
  correctIndex: 1
  explanation: Some of the most dangerous adulterants have no typical smell.
  article: terpenes
