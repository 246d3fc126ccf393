- slug: dependence-share
  category: health
  text: About how many of all cannabis users become dependent?
  options:
    - 1 in 11
    - 1 in 1,000
    - 1 in 2
    - 1 in 100
  correctIndex: 0
  explanation: It is about 9%, and more among those who start young or use daily.
  article: dependence

- slug: dependence-sign
  category: health
  text: Which of these is a warning sign of dependence?
  options:
    - Reading the leaflet
    - Using when you had not planned to
    - Having a favourite aroma
    - Taking regular breaks
  correctIndex: 1
  explanation: Other signs are preoccupation, needing more and carrying on despite harm.
  article: dependence

- slug: brain-maturity
  category: health
  text: Until about what age does the brain keep maturing?
  options:
    - '25'
    - '18'
    - '16'
    - '21'
  correctIndex: 0
  explanation: Regular use before then is linked to problems with memory and learning.
  article: mind-and-brain

- slug: withdrawal-peak
  category: health
  text: When does cannabis withdrawal usually peak?
  options:
    - In week 4
    - In the first hour
    - On days 2 to 6
    - After 3 months
  correctIndex: 2
  explanation: In a small study it began on days 1 to 3, and mostly lasted 4 to 14 days.
  article: taking-a-break

- slug: withdrawal-sign
  category: health
  text: Which is a common sign of cannabis withdrawal?
  options:
    - Hair loss
    - A rash
    - Toothache
    - Poor sleep
  correctIndex: 3
  explanation: Irritability, anxiety, restlessness and low appetite are common too.
  article: taking-a-break

- slug: psychosis-pattern
  category: health
  text: Which pattern had the highest odds of psychosis in a large 2019 study?
  options:
    - Never using
    - Having tried it once
    - Rare use of low-THC cannabis
    - Daily use of high-THC cannabis
  correctIndex: 3
  explanation: The odds were 4.8 times those of never-users. That is an association, not proof of cause.
  article: mind-and-brain

- slug: alcohol-uptake
  category: health
  text: What does alcohol do to the body’s uptake of THC?
  options:
    - It blocks it
    - It raises it
    - It halves it
    - It has no effect
  correctIndex: 1
  explanation: Mixing the two raises side effects and the risk of a crash.
  article: mixing

- slug: hyperemesis-relief
  category: health
  text: What typically brings short relief in cannabinoid hyperemesis?
  options:
    - Strong coffee
    - A large meal
    - A hot shower
    - A run
  correctIndex: 2
  explanation: The relief is temporary. Severe vomiting needs a doctor, and stopping cannabis resolves the syndrome.
  article: hyperemesis

- slug: pregnancy-route
  category: health
  text: In pregnancy, which way of using keeps THC from the baby?
  options:
    - Eating
    - Drinking
    - Vaporising
    - None of them
  correctIndex: 3
  explanation: THC crosses the placenta whatever the route, so the advice is not to use.
  article: pregnancy-and-breastfeeding

- slug: smoke-toxins
  category: health
  text: How does cannabis smoke compare with tobacco smoke?
  options:
    - It is harmless if home-grown
    - It has no toxins
    - It shares many of its toxins
    - It cleans the airways
  correctIndex: 2
  explanation: That is why lower-risk guidelines prefer routes without smoke.
  article: lower-risk-use

- slug: medicine-interactions
  category: health
  text: You take a medicine and use cannabis. What is the best step?
  options:
    - Ask a doctor or pharmacist
    - Add some CBD
    - Leave an hour between them
    - Skip the medicine that day
  correctIndex: 0
  explanation: Cannabis can interact with medicines, and medical staff are bound by confidentiality.
  article: mixing
