- slug: emergency-number
  category: safety
  text: Which emergency number works throughout the EU?
  options:
    - '116117'
    - '144'
    - '112'
    - '110'
  correctIndex: 2
  explanation: Call it if someone cannot be woken, has a seizure or has trouble breathing.
  article: first-aid

- slug: panic
  category: safety
  text: A friend panics after using cannabis. What helps?
  options:
    - Leaving them alone
    - A beer
    - A strong coffee
    - Staying with them somewhere quiet
  correctIndex: 3
  explanation: Fresh air, warmth, reassurance and slow breathing together all help.
  article: first-aid

- slug: unconscious
  category: safety
  text: Someone is unconscious but breathing normally. You call 112. What next?
  options:
    - Use the recovery position
    - Give them water
    - Let them sleep alone
    - Sit them on a chair
  correctIndex: 0
  explanation: Keep them warm and keep checking their breathing. Give nothing to eat or drink.
  article: first-aid

- slug: compression-rate
  category: safety
  text: How many chest compressions a minute does an adult need?
  options:
    - 160 to 180
    - 100 to 120
    - 40 to 60
    - 60 to 80
  correctIndex: 1
  explanation: Call 112, then press the centre of the chest 5 to 6 cm deep until help arrives.
  article: first-aid

- slug: seizure
  category: safety
  text: Someone has a seizure. What do you do besides calling 112?
  options:
    - Stand them up
    - Give them a drink
    - Hold them down
    - Cushion their head
  correctIndex: 3
  explanation: Protect the head, and never restrain someone during a seizure.
  article: first-aid

- slug: synthetic-signs
  category: safety
  text: How can you recognise synthetic cannabinoids on flower at home?
  options:
    - You cannot
    - By a sweet smell
    - By a bitter taste
    - By black ash
  correctIndex: 0
  explanation: They have no typical look, smell or taste, and rapid tests cover only a few of them.
  article: adulterants

- slug: brix
  category: safety
  text: What is Brix, as an adulterant?
  options:
    - Powdered lead
    - Sugar and liquid plastic
    - A kind of mould
    - Ground brick
  correctIndex: 1
  explanation: It sometimes shows in stuck-together buds, but no home check proves that a sample is clean.
  article: adulterants

- slug: vape-additive
  category: safety
  text: Which additive was strongly linked to lung injuries from THC vapes?
  options:
    - Vitamin C
    - Table salt
    - Vitamin E acetate
    - Caffeine
  correctIndex: 2
  explanation: By February 2020, about 2,700 people in the US had been in hospital.
  article: vape-cartridges

- slug: child-swallowed
  category: safety
  text: A child may have eaten cannabis but seems fine. What do you do?
  options:
    - Make them vomit
    - Give them milk
    - Wait for an hour
    - Call a poison centre at once
  correctIndex: 3
  explanation: Call 112 if there is any symptom. Never induce vomiting, and keep the packaging.
  article: children-and-pets

- slug: checking-city
  category: safety
  text: Which city has had a dedicated cannabis checking service since 2020?
  options:
    - Zurich
    - Munich
    - Salzburg
    - Cologne
  correctIndex: 0
  explanation: The DIZ in Zurich runs it. Elsewhere, ask first whether a service accepts cannabis.
  article: drug-checking

- slug: responders
  category: safety
  text: What should you tell paramedics about what was taken?
  options:
    - Only the legal things
    - Only the alcohol
    - Everything you know
    - Nothing without a lawyer
  correctIndex: 2
  explanation: Medical staff are bound by confidentiality, and the facts help them to give the right care.
  article: first-aid
