/** The sources that Library items cite. A source without a `url` is shown as a plain citation. */
export const SOURCES = {
  alcoholGuidelines: {
    title: 'Alcohol withdrawal guidelines',
    credit: 'alcoholtreatmentguidelines.com.au',
  },
  alcoholWithdrawal: { title: 'Alcohol withdrawal', credit: 'MedlinePlus' },
  askingAboutSuicide: {
    title: 'Asking about suicide',
    credit: 'University of California, Santa Barbara',
    url: 'https://caps.sa.ucsb.edu/saysomething/say-something',
  },
  benzodiazepines: {
    title: 'Safety communication on benzodiazepines',
    credit: 'US Food and Drug Administration, 23 September 2020',
  },
  breathwork: {
    title: 'Breathwork, stress and anxiety',
    credit: 'Fincham and colleagues, 2023',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC9828383',
  },
  caffeine: {
    title: 'Effects of caffeine on anxiety and panic attacks',
    credit: 'Klevebrant and Frick, General Hospital Psychiatry, 2022',
    url: 'https://doi.org/10.1016/j.genhosppsych.2021.11.005',
  },
  cannabisWithdrawal: {
    title: 'Research on cannabis withdrawal',
    credit: 'Springer Link',
    url: 'https://link.springer.com/doi/10.1186/1471-244X-13-258',
  },
  chestPain: {
    title: 'When chest pain is an emergency',
    credit: 'Health Service Executive, hse.ie',
  },
  compulsiveSexualBehaviour: {
    title: 'Compulsive sexual behaviour disorder in the ICD-11',
    credit: 'Kraus and colleagues, World Psychiatry, 2018',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC5775124',
  },
  gamingDisorder: {
    title: 'When the fun stops: ICD-11’s new gaming disorder',
    credit: 'Royal College of Psychiatrists',
    url: 'https://www.rcpsych.ac.uk/news-and-features/blogs/detail/cultural-blog/2018/08/29/when-the-fun-stops-dr.-henrietta-bowden-jones-and-professor-andrew-przybylski-on-icd-11-s-new-gaming-disorder',
  },
  healthAnxiety: {
    title: 'Health anxiety',
    credit: 'NHS, hacw.nhs.uk',
    url: 'https://www.hacw.nhs.uk/health-anxiety',
  },
  ifThenPlans: {
    title: 'Implementation intentions',
    credit: 'Gollwitzer and Sheeran, US National Cancer Institute',
    url: 'https://cancercontrol.cancer.gov/brp/research/constructs/implementation-intentions',
  },
  lapseConfidence: {
    title: 'Confidence after a lapse',
    credit: 'Kirchner and colleagues, 2012',
    url: 'https://pubmed.ncbi.nlm.nih.gov/21787035',
  },
  nicotineWithdrawal: {
    title: 'Preparing for withdrawal',
    credit: 'QuitNow',
    url: 'https://quitnow.ca/how-quit/thinking-about-quitting/preparing-withdrawal',
  },
  panicAttacks: {
    title: 'Panic attacks',
    credit: 'NHS Talk Wandsworth',
    url: 'https://talkwandsworth.nhs.uk/index.php/conditions/panic-attacks',
  },
  postponingWorries: {
    title: 'A patient’s guide to postponing worries',
    credit: 'Royal National Orthopaedic Hospital',
    url: 'https://www.rnoh.nhs.uk/patients-and-visitors/patient-information-guides/patients-guide-postponing-worries',
  },
  selfExclusion: {
    title: 'Self-exclusion',
    credit: 'GamCare',
    url: 'https://www.gamcare.org.uk/self-help/self-exclusion/',
  },
  sleep: {
    title: 'The Good Sleep Guide',
    credit: 'Jesmond Health Partnership',
    url: 'https://jesmondhealthpartnership.co.uk/Resources/the-good-sleep-guide/',
  },
  socialMedia: {
    title: 'Limiting social media use',
    credit: 'KSAT news report of a University of Pennsylvania study, 2018',
    url: 'https://www.ksat.com/news/2018/11/13/depression-loneliness-limit-your-social-media-use-study-says/',
  },
  urges: {
    title: 'Handling urges to drink',
    credit: 'US National Institute on Alcohol Abuse and Alcoholism',
    url: 'https://rethinkingdrinking.niaaa.nih.gov/tools/Interactive-worksheets-and-more/Stay-in-control/Coping-With-Urges-To-drink.aspx',
  },
  urgeSurfing: {
    title: 'Urge surfing and smoking',
    credit: 'Bowen and Marlatt, 2009',
    url: 'https://pubmed.ncbi.nlm.nih.gov/20025372',
  },
};
