# Articles, myth checks and episodes cite these by key.
adulterants-hanfverband:
  title: Hanfverband, Streckmittel und Verunreinigungen
  url: https://hanfverband.de/streckmittel-und-verunreinigungenin-cannabis-wie-man-sie-erkennt-und-welche-risiken-von-ihnen-ausgehen
adulterants-home-checks:
  title: Ist mein Cannabis sauber?
  url: https://unterhaltend.com/2024/04/17/legalisierung-haarspray-sand-schimmel-ist-mein-cannabis-sauber
adulterants-list:
  title: Streckmittel erkennen
  url: https://cannabis-social-club.hamburg/streckmittel-erkennen-liste/
adulterants-signs:
  title: Hanf Magazin, Erkennungsmerkmale der wichtigsten Streckmittel
  url: https://hanf-magazin.com/drogenkunde/safer-use/erkennungsmerkmale-der-wichtigsten-streckmittel
biosynthesis:
  title: Trichome Analytical, Cannabinoid biosynthesis
  url: https://trichomeanalytical.com/cannabinoid-biosynthesis-a-closer-look-at-how-thc-and-cbd-are-created/
breath-holding:
  title: Zacny and Chait 1991, a study of breath-holding
  url: https://pubmed.ncbi.nlm.nih.gov/2027922/
breath-holding-blood:
  title: Azorlosa et al. 1995, a study of breath-holding
  url: https://acnpsearch.tweb-dev.unibo.it/singlejournalindex/25066665
btmg:
  title: Narcotics Act (BtMG), § 10b
  url: https://www.gesetze-im-internet.de/btmg_1981/
cannabinoid-overview:
  title: Cannabinoids are chemicals found in cannabis
  url: https://medicalcannabis.com.au/cannabinoids-are-chemicals-found-in-cannabis?start=6
cannabis-kinds:
  title: Simcoe Muskoka health unit, Different kinds of cannabis
  url: https://simcoemuskokahealth.org/topics/drugs/Cannabis/how-marijuana-effects-health/Different-Kinds-of-Cannabis
cannabis-poisoning:
  title: California Department of Public Health, Cannabis poisoning
  url: https://www.cdph.ca.gov/Programs/CCDPHP/sapb/cannabis/Pages/Cannabis-Poisoning.aspx
cbd-study:
  title: Englund et al. 2022, Does cannabidiol make cannabis safer?
  url: https://ora.ox.ac.uk/objects/uuid:73d32c91-e58b-4904-a16d-04eba18dc88f
cbga:
  title: Cannabigerolic acid
  url: https://www.theinfolist.com/html/ALL/s/C/Cannabigerolic_Acid.html
cbl:
  title: Leafly glossary, Cannabicyclol
  url: https://www.leafly.ca/learn/cannabis-glossary/cannabicyclol-cbl
child-poisoning:
  title: Helios, Richtig handeln bei Vergiftungen
  url: https://www.helios-gesundheit.de/magazin/kinder-und-jugendmedizin/news/richtig-handeln-bei-vergiftungen/
concentrates-faq:
  title: Cannabis Safely WA, FAQs
  url: https://cannabissafelywa.org/faqs
concentrates-overview:
  title: Cannabis concentrates (a wiki, rough figures)
  url: https://weedwiki.org/cannabis-concentrates
consumption-methods:
  title: What’s With Weed, Methods of consumption and effects
  url: https://www.whatswithweed.ca/methods
digisucht:
  title: PTA-Forum 2022, Digitale Beratung zum Thema Sucht
  url: https://ptaforum.pharmazeutische-zeitung.de/digitale-beratung-zum-thema-sucht-136225/
driving-penalties:
  title: THC beeinträchtigt das Fahrverhalten (quoting TÜV SÜD)
  url: https://portal-mw.my-content.online/thc-beeintraechtigt-das-fahrverhalten/cnt-id-ps-79f4fd13-bcc9-4204-b294-d67309feb994
driving-wait:
  title: Wartezeit nach Konsum (a summary of DGVP and DGVM advice)
  url: https://mpu-intensiv.de/wartezeit-nach-konsum-von-cannabis-vor-verkehrsteilnahme
drug-checking-berlin:
  title: Berlin Senate, Drugchecking
  url: https://www.berlin.de/sen/wgp/service/oft-gesucht/artikel.1341123.php
drug-checking-graz:
  title: Triptalks, FAQs
  url: https://triptalks.at/ueber-uns/faqs-1
drug-checking-vienna:
  title: checkit!, Drug checking FAQs
  url: https://checkit.wien/drug-checking-faqs/
drug-checking-zurich:
  title: Saferparty, Cannabis-Auswertung 2020
  url: https://saferparty.ch/blog/cannabis-auswertung-oktober-dezember-2020
drugcom-emergency:
  title: drugcom, Drogennotfall
  url: https://drugcom.de/beratung-finden/drogennotfall
emergency-numbers:
  title: inFranken, Overview of emergency numbers
  url: https://amp.infranken.de/ratgeber/technik/deutschland-plant-neue-notruf-nummer-wen-erreicht-man-unter-der-113-art-5989416
european-potency:
  title: Prohibition Partners on the European Drug Report 2021
  url: https://prohibitionpartners.com/2021/06/17/thc-content-of-black-market-cannabis-in-europe-at-an-all-time-high/
fev:
  title: Driving Licence Regulation (FeV), § 13a
  url: https://www.gesetze-im-internet.de/fev_2010/
hhc-ban:
  title: HHC-Verbot aktuell (a retailer’s page)
  url: https://smokestars.de/blog/hhc-verbot-aktuell
hwg:
  title: Medicines Advertising Act (HWG), § 10
  url: https://www.gesetze-im-internet.de/heilmwerbg/
hyperemesis:
  title: Karger, Cannabinoid hyperemesis
  url: https://karger.com/mca/article/1/2/73/188845/Cannabinoid-Hyperemesis
kcang:
  title: Consumer Cannabis Act (KCanG)
  url: https://www.gesetze-im-internet.de/kcang/
kcang-start:
  title: Vogtlandkreis, Informationen zum KCanG
  url: https://www.vogtlandkreis.de/index.php?ModID=7&FID=3434.6967.1&object=tx%7C3434.6967.1
kcang-summary:
  title: Hanfverband, Das CanG in Kürze
  url: https://hanfverband.de/das-cang-in-kuerze-besitz-konsum-und-eigenanbau
know-drugs-emergency:
  title: Know Drugs, In an emergency
  url: https://de.know-drugs.ch/infos/in-caso-di-emergenze/20
labelling-study:
  title: Dalhousie University 2021, Cannabis labelling can be misleading
  url: https://dal.ca/news/2021/10/15/buyer-beware--study-shows-cannabis-labelling-can-be-misleading.html
long-term-effects:
  title: Simcoe Muskoka health unit, Long-term effects
  url: https://simcoemuskokahealth.org/topics/drugs/Cannabis/how-marijuana-effects-health/Long-Term-Effects
lower-risk-guidelines:
  title: Lower-Risk Cannabis Use Guidelines, 2017 (abstract)
  url: https://www.drugsandalcohol.ie/27470/
medcang:
  title: Medical Cannabis Act (MedCanG)
  url: https://www.gesetze-im-internet.de/medcang/
onset-and-duration:
  title: Government of New Brunswick, Cannabis use
  url: https://www2.gnb.ca/content/gnb/en/corporate/promo/cannabis-in-new-brunswick/cannabis-use.html
other-substances:
  title: Washington State LCB, Cannabis and other substances
  url: https://lcb.wa.gov/education2cs/cannabis_and_other_substances
overdose-help:
  title: Südkurier, Das droht bei einer Überdosis
  url: https://dz-news.suedkurier.de/region/kreis-konstanz/konstanz/das-droht-bei-einer-ueberdosis-und-so-koennen-sie-helfen;art372448,11634006
patient-travel:
  title: Apotheke Adhoc, Cannabis auf Reisen
  url: https://apotheke-adhoc.de/rubriken/detail/medizinisches-cannabis/cannabis-auf-reisen-nur-mit-bescheinigung
poison-centre-mainz:
  title: Universitätsmedizin Mainz, Giftberatung für drei Bundesländer
  url: https://www.unimedizin-mainz.de/presse/pressemitteilungen/aktuellemitteilungen/newsdetail/article/giftberatung-fuer-drei-bundeslaender.html
poison-centres:
  title: Wikibooks, Erste Hilfe, Giftnotruf
  url: https://de.m.wikibooks.org/wiki/Erste_Hilfe/_Giftnotruf
pregnancy:
  title: Butte County, Pregnancy and breastfeeding
  url: https://www.buttecounty.net/1084/Pregnancy-Breastfeeding
psychosis-study:
  title: Di Forti et al. 2019, The Lancet Psychiatry
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC7646282/
resuscitation:
  title: Ablauf der Reanimation
  url: https://drkbb.app/page/142
stgb:
  title: Criminal Code (StGB), §§ 316 and 323c
  url: https://www.gesetze-im-internet.de/stgb/
stvg:
  title: Road Traffic Act (StVG), §§ 24a and 24c
  url: https://www.gesetze-im-internet.de/stvg/
synthetic-warning:
  title: Warnung vor synthetischen Cannabinoiden
  url: https://www.mlhb.de/service/neuigkeiten/warnung-vor-synthetischen-cannabinoiden-als-beimengungen-zu-cannabisprodukten-auch-cbd-produkten/
terpenes-cannabis-trades:
  title: Cannabis Trades, Terpenes (trade page)
  url: https://cannabistrades.org/pages/72-terpenes
terpenes-eucalyptol:
  title: Let’s talk terpenes, Eucalyptol (trade page)
  url: https://dispensemagazine.com/lets-talk-terpenes-eucalyptol/
terpenes-high-note:
  title: What are terpenes? (trade page)
  url: https://thehighnote.com/blog/weed-vocabulary/what-are-terpenes-and-what-do-they-do/
terpenes-the-leaf:
  title: The Leaf, May–June 2018, page 22
  url: https://viewer.joomag.com/the-leaf-the-leaf-may-june-2018/0412082001525069173/p22
terpenes-top-ten:
  title: The top 10 cannabis terpenes explained (trade page)
  url: https://mimea.net/articles/top-10-cannabis-terpenes
vaping-injuries:
  title: RT Magazine, CDC update on vaping lung injuries
  url: https://www.rtmagazine.com/public-health/smoking/vaping-ecigarettes/cdc-evali-vaping-update/
withdrawal-study:
  title: Budney et al. 2003, The time course and significance of cannabis withdrawal
  url: https://cannabisandhealth.org/research/the-time-course-and-significance-of-cannabis-withdrawal
youth-health:
  title: Northern Nevada Public Health, Youth health effects
  url: https://nnph.org/programs-and-services/cchs/chronic-disease-prevention/marijuana/youth.php
