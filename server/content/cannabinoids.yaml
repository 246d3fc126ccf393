# A parent stands before its children.
- slug: cbga
  name: CBGA
  fullName: Cannabigerolic acid
  notes: The root of the main line. The plant builds it from olivetolic acid and geranyl diphosphate, and enzymes turn it into THCA, CBDA and CBCA.
  article: thc-and-cbd

- slug: thca
  name: THCA
  fullName: Tetrahydrocannabinolic acid
  parent: cbga
  conversion: enzyme
  notes: The enzyme THCA synthase makes it from CBGA. Heat turns it into intoxicating THC, and so does long storage, slowly.
  article: thc-and-cbd

- slug: cbda
  name: CBDA
  fullName: Cannabidiolic acid
  parent: cbga
  conversion: enzyme
  notes: The enzyme CBDA synthase makes it from CBGA. With heat it becomes CBD.
  article: thc-and-cbd

- slug: cbca
  name: CBCA
  fullName: Cannabichromenic acid
  parent: cbga
  conversion: enzyme
  notes: The enzyme CBCA synthase makes it from CBGA. With heat it becomes CBC.
  article: thc-and-cbd

- slug: cbg
  name: CBG
  fullName: Cannabigerol
  parent: cbga
  conversion: heat
  notes: Forms when heat reaches CBGA that no enzyme has converted.
  article: thc-and-cbd

- slug: thc
  name: THC
  fullName: Delta-9-tetrahydrocannabinol
  parent: thca
  conversion: heat
  intoxicating: true
  notes: The main intoxicant in cannabis. Forms from THCA with heat. Over time, air turns it into CBN.
  article: thc-and-cbd

- slug: cbd
  name: CBD
  fullName: Cannabidiol
  parent: cbda
  conversion: heat
  notes: 'Forms from CBDA with heat. It is no antidote to THC: in one study it gave no protection from acute effects.'
  article: thc-and-cbd

- slug: cbc
  name: CBC
  fullName: Cannabichromene
  parent: cbca
  conversion: heat
  notes: Forms from CBCA with heat. Light turns it into CBL.
  article: thc-and-cbd

- slug: cbn
  name: CBN
  fullName: Cannabinol
  parent: thc
  conversion: air
  notes: Forms as THC reacts with oxygen, so it builds up as cannabis ages.
  article: thc-and-cbd

- slug: cbl
  name: CBL
  fullName: Cannabicyclol
  parent: cbc
  conversion: light
  notes: Forms when light acts on CBC. It is the only step on this tree that light drives.
  article: thc-and-cbd

- slug: cbgva
  name: CBGVA
  fullName: Cannabigerovarinic acid
  notes: The root of the second line. The plant builds it from divarinic acid and geranyl diphosphate.
  article: thc-and-cbd

- slug: thcva
  name: THCVA
  fullName: Tetrahydrocannabivarinic acid
  parent: cbgva
  conversion: enzyme
  notes: An enzyme makes it from CBGVA. With heat it becomes THCV.
  article: thc-and-cbd

- slug: cbdva
  name: CBDVA
  fullName: Cannabidivarinic acid
  parent: cbgva
  conversion: enzyme
  notes: The second line’s counterpart of CBDA, and placed under CBGVA by that analogy. With heat it becomes CBDV.
  article: thc-and-cbd

- slug: thcv
  name: THCV
  fullName: Tetrahydrocannabivarin
  parent: thcva
  conversion: heat
  notes: Forms from THCVA with heat. Despite its name, it descends from neither THC nor CBGA.
  article: thc-and-cbd

- slug: cbdv
  name: CBDV
  fullName: Cannabidivarin
  parent: cbdva
  conversion: heat
  notes: Forms from CBDVA with heat, as CBD does from CBDA on the main line.
  article: thc-and-cbd
