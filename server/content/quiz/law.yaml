- slug: carry-limit
  category: law
  text: How much cannabis may an adult carry away from home in Germany?
  options:
    - 50 g
    - 25 g
    - 30 g
    - 10 g
  correctIndex: 1
  explanation: The limit is 25 g, dry weight, for your own use.
  article: possession-limits

- slug: total-limit
  category: law
  text: How much dried cannabis may an adult in Germany have in total?
  options:
    - 50 g
    - 100 g
    - 25 g
    - 75 g
  correctIndex: 0
  explanation: The 50 g include anything that you are carrying.
  article: possession-limits

- slug: plant-limit
  category: law
  text: How many living plants may an adult grow at home in Germany?
  options:
    - Five
    - Three
    - One
    - Seven
  correctIndex: 1
  explanation: Three at a time, at your own residence and for your own use.
  article: three-plants-at-home

- slug: gift
  category: law
  text: May you give home-grown cannabis to an adult friend in Germany?
  options:
    - Yes, up to 5 g
    - Yes, if it is free
    - No, it is a crime
    - Yes, inside your home
  correctIndex: 2
  explanation: Passing cannabis on is a crime even without payment.
  article: three-plants-at-home

- slug: pedestrian-zone
  category: law
  text: When is use banned in German pedestrian zones?
  options:
    - From 7:00 to 20:00
    - From 9:00 to 17:00
    - Only at weekends
    - From 20:00 to 7:00
  correctIndex: 0
  explanation: The other bans, such as the one near minors, apply at all hours.
  article: where-use-is-banned

- slug: within-sight
  category: law
  text: Beyond what distance from a school’s entrance does “within sight” end?
  options:
    - 25 m
    - 50 m
    - 500 m
    - 100 m
  correctIndex: 3
  explanation: The same holds for playgrounds, youth facilities and public sports grounds.
  article: where-use-is-banned

- slug: driving-limit
  category: law
  text: What is Germany’s general THC limit for drivers, in blood serum?
  options:
    - 0.5 ng/ml
    - 5 ng/ml
    - 3.5 ng/ml
    - 10 ng/ml
  correctIndex: 2
  explanation: Reaching it is an offence however you feel. New and young drivers face a stricter rule.
  article: driving

- slug: association-size
  category: law
  text: How many members may a cultivation association have at most?
  options:
    - '200'
    - 1,000
    - '50'
    - '500'
  correctIndex: 3
  explanation: All must be adults who have lived in Germany for six months.
  article: cultivation-associations

- slug: young-member-thc
  category: law
  text: What is the THC cap for association members aged 18 to 20?
  options:
    - 5%
    - 10%
    - 20%
    - 15%
  correctIndex: 1
  explanation: They may also receive no more than 30 g in a calendar month.
  article: cultivation-associations

- slug: border
  category: law
  text: How much non-medical cannabis may you take across the German border?
  options:
    - None
    - Up to 25 g
    - Up to 5 g
    - Up to 50 g
  correctIndex: 0
  explanation: Import, export and transit are crimes, with no minimum amount.
  article: patients-and-travel

- slug: schengen-certificate
  category: law
  text: How long is a patient’s Schengen certificate valid at most?
  options:
    - One year
    - 90 days
    - 30 days
    - 7 days
  correctIndex: 2
  explanation: You need one for each medicine, certified by the state health authority.
  article: patients-and-travel

- slug: seed-import
  category: law
  text: From where may cannabis seeds be imported into Germany?
  options:
    - Any country
    - Nowhere
    - Canada only
    - EU states only
  correctIndex: 3
  explanation: Seeds are allowed unless they are meant for unlawful growing.
  article: three-plants-at-home
