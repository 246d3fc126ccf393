- slug: main-intoxicant
  category: cannabinoids
  text: Which cannabinoid is the main intoxicant in cannabis?
  options:
    - CBG
    - CBD
    - THC
    - CBC
  correctIndex: 2
  explanation: THC is short for delta-9-tetrahydrocannabinol.
  article: thc-and-cbd

- slug: common-parent
  category: cannabinoids
  text: From which compound does the plant make THCA and CBDA?
  options:
    - CBGA
    - THCV
    - CBN
    - CBL
  correctIndex: 0
  explanation: Enzymes turn CBGA into THCA, CBDA and CBCA.
  article: thc-and-cbd

- slug: letter-a
  category: cannabinoids
  text: What does the A in THCA stand for?
  options:
    - Acid
    - Aroma
    - Active
    - Alcohol
  correctIndex: 0
  explanation: The plant builds acids, which lose carbon dioxide with heat.
  article: thc-and-cbd

- slug: thca-step
  category: cannabinoids
  text: What turns THCA into THC?
  options:
    - Frost
    - Heat
    - Salt
    - Water
  correctIndex: 1
  explanation: The step is called decarboxylation. It also happens slowly in storage.
  article: thc-and-cbd

- slug: thc-oxidation
  category: cannabinoids
  text: What does air gradually turn THC into?
  options:
    - CBD
    - CBG
    - CBN
    - THCV
  correctIndex: 2
  explanation: CBN, or cannabinol, forms as THC oxidises.
  article: thc-and-cbd

- slug: cbl-step
  category: cannabinoids
  text: What turns CBC into CBL?
  options:
    - Light
    - Pressure
    - Water
    - Cold
  correctIndex: 0
  explanation: CBL is short for cannabicyclol.
  article: thc-and-cbd

- slug: decarboxylation-gas
  category: cannabinoids
  text: Which gas does a cannabinoid acid lose with heat?
  options:
    - Oxygen
    - Carbon dioxide
    - Helium
    - Nitrogen
  correctIndex: 1
  explanation: That loss is what the word decarboxylation means.
  article: thc-and-cbd

- slug: thcv-root
  category: cannabinoids
  text: From which root does THCV descend?
  options:
    - CBN
    - CBGA
    - THC
    - CBGVA
  correctIndex: 3
  explanation: Despite its name, THCV belongs to a second line of the family.
  article: thc-and-cbd

- slug: cbd-name
  category: cannabinoids
  text: What is CBD short for?
  options:
    - Cannabidivarin
    - Cannabigerol
    - Cannabinol
    - Cannabidiol
  correctIndex: 3
  explanation: CBD forms from cannabidiolic acid with heat.
  article: thc-and-cbd

- slug: cbd-protection
  category: cannabinoids
  text: In a 2022 study, how did added CBD change the acute effects of THC?
  options:
    - It cancelled them
    - It gave no protection
    - It delayed them by a day
    - It halved them
  correctIndex: 1
  explanation: The study had 46 participants and tested up to three parts CBD to one part THC.
  article: thc-and-cbd
