import type { Kitchen } from '../kitchen';

export const laylaZaatar: Kitchen = {
  cook: {
    handle: 'layla_zaatar',
    displayName: 'ليلى زعتر',
    bio: 'طاهية من الخيال، وسفرتها تتسع للجميع. زيت زيتون على كل شيء.',
    language: 'ar',
    interests: ['middle-eastern', 'halal', 'vegan'],
    follows: ['sam_skillet', 'margot_mirabelle', 'mira_masala', 'olive_sprout'],
  },
  face: 'woman-with-headscarf-medium',
  posts: [
    {
      key: 'hummus',
      title: 'حمص بالطحينة',
      caption: 'السر في الماء المثلج: حمص ناعم كالحرير.',
      hashtags: ['حمص', 'مقبلات'],
      cuisine: 'lebanese',
      diets: ['vegan', 'gluten-free', 'halal'],
      makes: 4,
      minutes: 30,
      hoursAgo: 5,
      dish: {
        vessel: 'bowl',
        food: ['sand sauce', 'golden swirl', 'pasta beads', 'tomato flakes', 'herb flakes'],
      },
      ingredients: `
        500 غرام حمص مسلوق
        120 غرام طحينة
        4 ملاعق كبيرة عصير ليمون
        1 فص ثوم
        80 مل ماء مثلج
        1 ملعقة صغيرة ملح
        2 ملعقة كبيرة زيت زيتون`,
      steps: `
        boil beans | يُغلى الحمص لمدة 15 دقيقة حتى يلين تمامًا، ثم يُصفّى.
        mix lemon garlic ice | يُطحن مع الطحينة والليمون والثوم والملح لمدة 4 دقائق، مع إضافة الماء تدريجيًا.
        serve olive flatbread | يُفرد في طبق ويُزيَّن بزيت الزيتون.`,
    },
    {
      key: 'shakshuka',
      title: 'شكشوكة',
      caption: 'من المقلاة إلى السفرة مباشرة، ولا حاجة إلى صحون.',
      hashtags: ['شكشوكة', 'فطور'],
      cuisine: 'tunisian',
      diets: ['vegetarian', 'gluten-free', 'dairy-free', 'halal'],
      makes: 2,
      minutes: 30,
      hoursAgo: 12,
      dish: {
        vessel: 'skillet',
        food: ['tomato sauce', 'coral strips', 'white eggs', 'herb flakes'],
      },
      ingredients: `
        4 بيضات
        500 غرام طماطم
        1 بصلة
        1 فلفل أحمر حلو
        2 فص ثوم
        1 ملعقة صغيرة كمون
        2 ملعقة كبيرة زيت زيتون
        ملح حسب الرغبة`,
      steps: `
        chop onion bell-pepper garlic | يُفرم البصل والفلفل والثوم، وتُقلّب في الزيت لمدة 5 دقائق.
        fry tomato hot-pepper | تُضاف الطماطم المفرومة والكمون والملح، وتُطهى لمدة 12 دقيقة.
        serve egg herb | يُكسر البيض فوق الصلصة، وتُغطّى المقلاة لمدة 6 دقائق.`,
    },
    {
      key: 'falafel',
      title: 'فلافل مقرمشة',
      caption: 'حمص منقوع لا مسلوق. هذه هي القاعدة الوحيدة.',
      hashtags: ['فلافل', 'نباتي'],
      cuisine: 'palestinian',
      diets: ['vegan', 'halal'],
      makes: 6,
      minutes: 760,
      hoursAgo: 33,
      dish: { vessel: 'plate', food: ['lime greens', 'tomato slices'], pieces: [1, 'falafel'] },
      ingredients: `
        للعجينة:
        400 غرام حمص جاف
        1 بصلة
        4 فصوص ثوم
        1 كوب بقدونس
        2 ملعقة صغيرة كمون
        2 ملعقة صغيرة ملح
        للقلي:
        750 مل زيت نباتي`,
      steps: `
        wait beans | يُنقع الحمص في ماء وفير لمدة 12 ساعة، ثم يُصفّى جيدًا.
        mix onion garlic herb | يُطحن مع بقية مكونات العجينة، ويُشكّل أقراصًا صغيرة.
        fry falafel | تُقلى الأقراص في الزيت الساخن لمدة 4 دقائق حتى تتحمّر.`,
    },
    {
      key: 'kabsa',
      title: 'كبسة الدجاج',
      caption: 'رائحتها تجمع العائلة قبل أن أناديهم.',
      hashtags: ['كبسة', 'غداء'],
      cuisine: 'gulf',
      diets: ['halal', 'dairy-free', 'egg-free'],
      makes: 6,
      minutes: 80,
      hoursAgo: 60,
      photos: 1,
      dish: {
        vessel: 'pan',
        food: ['toast sauce', 'golden grains', 'dark beads', 'cream flakes'],
        pieces: [3, 'poultry-leg'],
      },
      ingredients: `
        1200 غرام دجاج مقطع
        3 أكواب أرز بسمتي
        2 بصلة
        400 غرام طماطم
        2 ملعقة كبيرة بهارات مشكلة
        3 ملاعق كبيرة زيت نباتي
        5 أكواب ماء
        2 ملعقة صغيرة ملح
        50 غرام لوز
        50 غرام زبيب`,
      steps: `
        fry poultry-leg onion | يُحمّر البصل والدجاج في الزيت مع البهارات لمدة 10 دقائق.
        simmer tomato poultry-leg | تُضاف الطماطم والماء والملح، ويُترك على نار هادئة لمدة 30 دقيقة.
        serve cooked-rice grapes | يُضاف الأرز ويُغطّى لمدة 20 دقيقة، ثم يُزيَّن باللوز والزبيب.`,
    },
    {
      key: 'tabbouleh',
      title: 'تبولة',
      caption: 'سلطة بقدونس فيها قليل من البرغل، وليس العكس.',
      hashtags: ['تبولة', 'سلطة'],
      cuisine: 'lebanese',
      diets: ['vegan', 'halal'],
      makes: 4,
      minutes: 30,
      hoursAgo: 104,
      photos: 2,
      dish: {
        vessel: 'bowl',
        food: ['herb sauce', 'lime grains', 'tomato dice', 'sand flakes'],
        pieces: [1, 'lemon'],
      },
      ingredients: `
        200 غرام بقدونس
        30 غرام نعناع
        300 غرام طماطم
        1 بصلة صغيرة
        3 ملاعق كبيرة برغل ناعم
        60 مل عصير ليمون
        60 مل زيت زيتون
        ملح حسب الرغبة`,
      steps: `
        mix lemon sheaf-of-rice | يُنقع البرغل في عصير الليمون لمدة 15 دقيقة.
        chop herb tomato onion | يُفرم البقدونس والنعناع والطماطم والبصل فرمًا ناعمًا.
        serve leafy-green | يُخلط الجميع مع الزيت والملح قبل التقديم مباشرة.`,
    },
    {
      key: 'lentil-soup',
      title: 'شوربة العدس',
      caption: 'دفء في طبق، ولا تكتمل من دون عصرة ليمون.',
      hashtags: ['شوربة', 'عدس'],
      cuisine: 'egyptian',
      diets: ['vegan', 'gluten-free', 'halal'],
      makes: 4,
      minutes: 40,
      hoursAgo: 165,
      photos: 1,
      dish: {
        vessel: 'bowl',
        food: ['orange sauce', 'yellow swirl', 'herb flakes'],
        pieces: [1, 'lemon'],
      },
      ingredients: `
        300 غرام عدس أحمر
        1 بصلة
        1 جزرة
        1500 مل ماء
        2 ملعقة كبيرة زيت زيتون
        1 ملعقة صغيرة كمون
        1 ملعقة صغيرة ملح
        1 ليمونة`,
      steps: `
        fry onion carrot | يُقلّب البصل والجزر المفرومان في الزيت لمدة 5 دقائق.
        simmer beans | يُضاف العدس والماء والكمون والملح، ويُطهى لمدة 25 دقيقة.
        serve lemon | تُطحن الشوربة وتُقدَّم مع الليمون.`,
    },
    {
      key: 'mujaddara',
      title: 'مجدرة',
      caption: 'عدس وأرز وبصل مقرمش. البساطة في أطيب صورها.',
      hashtags: ['مجدرة', 'نباتي'],
      cuisine: 'syrian',
      diets: ['vegan', 'gluten-free', 'halal'],
      makes: 4,
      minutes: 55,
      hoursAgo: 240,
      photos: 1,
      dish: {
        vessel: 'plate',
        food: ['toast spread', 'sand grains', 'cocoa strips', 'herb flakes'],
      },
      ingredients: `
        1 كوب عدس بني
        1 كوب أرز
        3 بصلات
        80 مل زيت زيتون
        4 أكواب ماء
        1 ملعقة صغيرة كمون
        1 ملعقة صغيرة ملح`,
      steps: `
        boil beans | يُسلق العدس في الماء لمدة 15 دقيقة.
        simmer cooked-rice salt | يُضاف الأرز والكمون والملح، ويُغطّى على نار هادئة لمدة 20 دقيقة.
        fry onion olive | تُقلى شرائح البصل في الزيت لمدة 15 دقيقة، وتُوزَّع فوق المجدرة.`,
    },
    {
      key: 'mint-tea-asmr',
      kind: 'asmr',
      caption: 'بلا كلام: صوت الماء وهو يغلي، ونعناع طازج، وكوب شاي.',
      hashtags: ['شاي', 'أصوات_المطبخ'],
      cuisine: 'middle-eastern',
      diets: ['vegan', 'halal'],
      hoursAgo: 80,
      dish: { vessel: 'plate', pieces: [1, 'teapot'] },
      steps: `
        chop herb lemon
        boil herb droplet
        listen teacup-without-handle herb`,
    },
  ],
};
