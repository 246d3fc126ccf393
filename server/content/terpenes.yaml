- slug: limonene
  name: Limonene
  aromaSegment: citrus
  aromas: [Lemon, Orange, Grapefruit]
  alsoFoundIn: [citrus peel, juniper, peppermint]
  notes: The bright burst when you peel an orange. It is one of the easiest terpenes to recognise, and a good place to start.
  picture: covers/citrus-slices.jpg
  article: terpenes

- slug: valencene
  name: Valencene
  aromaSegment: citrus
  aromas: [Sweet orange]
  alsoFoundIn: [Valencia oranges]
  notes: Named after the Valencia orange. Think of sweet juice where limonene is sharp zest.
  picture: covers/citrus-slices.jpg
  article: terpenes

- slug: pinene
  name: Pinene
  aromaSegment: pine
  aromas: [Fresh pine, Sharp]
  alsoFoundIn: [conifers, rosemary, dill, basil]
  notes: A walk through a pine wood. Rub a sprig of rosemary between your fingers to meet it at home.
  picture: covers/pine-cones.jpg
  article: terpenes

- slug: camphene
  name: Camphene
  aromaSegment: pine
  aromas: [Fir needles, Damp forest]
  alsoFoundIn: [fir, cypress, ginger, nutmeg]
  notes: 'The darker side of the forest: fir needles on wet ground after rain.'
  picture: covers/forest-fog.jpg
  article: terpenes

- slug: terpinolene
  name: Terpinolene
  aromaSegment: herbal
  aromas: [Herbs, Wood, Lime, Blossom]
  alsoFoundIn: [apple, cumin, tea tree]
  notes: Hard to pin down, because it is a little of everything. If an aroma keeps changing as you sniff, look here.
  picture: covers/green-hills.jpg
  article: terpenes

- slug: ocimene
  name: Ocimene
  aromaSegment: herbal
  aromas: [Sweet, Herbs, Wood]
  alsoFoundIn: [tarragon, basil, mint, parsley]
  notes: Sweet and green, like a bunch of soft herbs that has just been cut.
  picture: covers/kitchen-herbs.jpg
  article: terpenes

- slug: eucalyptol
  name: Eucalyptol
  aromaSegment: herbal
  aromas: [Cool, Mint, Eucalyptus]
  alsoFoundIn: [eucalyptus, sage, tea tree]
  notes: The cool, clear note of a eucalyptus leaf. A crushed sage leaf has it too.
  picture: covers/mint-lime-drink.jpg
  article: terpenes

- slug: borneol
  name: Borneol
  aromaSegment: herbal
  aromas: [Mint, Camphor]
  alsoFoundIn: [rosemary, thyme]
  notes: Minty, with a dry edge of camphor. Look for it behind the pine in rosemary.
  picture: covers/kitchen-herbs.jpg
  article: terpenes

- slug: myrcene
  name: Myrcene
  aromaSegment: earthy
  aromas: [Earth, Musk, Light fruit]
  alsoFoundIn: [hops, mango, lemongrass, thyme]
  notes: Warm soil with a little ripe fruit on top. It links smells as different as hops and mango.
  picture: covers/cannabis-seedling.jpg
  article: terpenes

- slug: humulene
  name: Humulene
  aromaSegment: earthy
  aromas: [Hops, Wood, Spice]
  alsoFoundIn: [hops, sage, ginger]
  notes: Dry and woody. If an aroma reminds you of a hoppy beer, this may be why.
  picture: covers/hop-cones.jpg
  article: terpenes

- slug: caryophyllene
  name: Caryophyllene
  aromaSegment: spicy
  aromas: [Pepper, Wood]
  alsoFoundIn: [black pepper, cloves, cinnamon]
  notes: The woody bite of a pepper mill. Crack a few peppercorns and you will not forget it.
  picture: covers/spices-dried-flowers.jpg
  article: terpenes

- slug: terpinene
  name: Terpinene
  aromaSegment: spicy
  aromas: [Wood, Lemon, Light camphor]
  alsoFoundIn: [cardamom, marjoram, tea tree]
  notes: Halfway between the spice rack and the fruit bowl, like a freshly opened cardamom pod.
  picture: covers/spices-dried-flowers.jpg
  article: terpenes

- slug: linalool
  name: Linalool
  aromaSegment: floral
  aromas: [Lavender, Light spice]
  alsoFoundIn: [lavender, basil, hops]
  notes: Soft and floral with a hint of spice. Most people know it at once as lavender.
  picture: covers/lavender-bee.jpg
  article: terpenes

- slug: bisabolol
  name: Bisabolol
  aromaSegment: floral
  aromas: [Mild, Sweet blossom]
  alsoFoundIn: [chamomile]
  notes: A quiet note that louder ones easily cover. A cup of chamomile tea is the best introduction.
  picture: covers/dandelions-evening.jpg
  article: terpenes

- slug: geraniol
  name: Geraniol
  aromaSegment: floral
  aromas: [Rose, Geranium, Peach]
  alsoFoundIn: [rose, palmarosa, citronella]
  notes: A rose garden with a touch of peach. It is the most perfumed note on the wheel.
  picture: covers/forest-bluebells.jpg
  article: terpenes
