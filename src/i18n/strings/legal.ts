import { inEveryLanguage } from '../../../domain/language';

export const legal = inEveryLanguage({
  en: {
    titles: {
      terms: 'Terms',
      privacy: 'Privacy notice',
      contact: 'Contact',
      credits: 'Data credits',
    },
    updated: 'Updated {{date}}',
    terms: {
      service: {
        title: 'What Pakka is',
        text: '{{name}} runs Pakka, a place to list and find property. It is not a party to any sale or lease, and takes no money towards one. You must be 18 or older.',
      },
      checks: {
        title: 'What our checks mean',
        text: 'A reviewer checks each listing for RERA registration, lake zones and ownership, from the seller’s papers and public records on that day. This is not legal advice or a guarantee of title. Consult a lawyer before you pay.',
      },
      conduct: {
        title: 'What you may post',
        text: 'List only property that you own or are authorised to offer, with true details and your own photos, and withdraw it once it has gone. Fraud, abuse and discrimination are not allowed. We may remove content and accounts that break these terms.',
      },
      advisor: {
        title: 'The advisor and estimates',
        text: 'The advisor is a program that searches live listings. It can misunderstand you, and gives no legal or financial advice. Price ranges, costs and EMIs are estimates.',
      },
      reports: {
        title: 'Title reports and refunds',
        text: 'You buy a title report once for each property, through your app store. If we cannot prepare it within seven days, or you pay twice, you are owed a refund. Some stores refund only when you ask them, and the app then tells you how.',
      },
      complaints: {
        title: 'Complaints',
        text: 'You can report a listing, a conversation or an answer in the app, and block anyone. Or write to {{email}} or to {{address}}. Indian law governs these terms.',
      },
    },
    privacy: {
      kept: {
        title: 'What we keep, and why',
        text: 'Your mobile number, to sign you in. Your name and language, to address you. Your shortlist, saved searches, messages, visits, advisor conversation, reports to us and purchases, to show them to you and act on them. Which listings you opened in the last day, to count views. If you sell, your ID, listings, photos and property papers, to check and show the listings. We never ask for an Aadhaar number. Voice clips are turned into text and not kept. Your location stays on your phone, unless you make it a listing’s pin.',
      },
      seen: {
        title: 'Who sees it',
        text: 'Other users see a live listing, with its seller’s verified name, and your name when you message them. They never see your number, ID or papers: only you and our reviewers can open those files. Reviewers see messages only when one of you reports the conversation. A title report may quote what the papers and public records say. We do not sell your data.',
      },
      stored: {
        title: 'Where it goes',
        text: 'It is encrypted in transit and stored with Google Firebase and our file storage provider. Our SMS provider gets your number to deliver the code, and our notification provider gets the text of each notification. Your app store takes payments. Sentry gets crash reports, with an installation id and without your number or messages.',
      },
      rights: {
        title: 'Your rights',
        text: 'You can see, correct or erase your data, withdraw consent, or name someone to act for you. Write to {{name}} at {{email}}. You may also complain to the Data Protection Board of India.',
      },
      deleted: {
        title: 'What goes when you delete your account',
        text: 'At once: your profile, ID, shortlist, saved searches, advisor conversation and title reports. You are signed out everywhere and your listings leave search. Within 30 days: your listings, with their photos and papers. A paid report that is not ready is refunded; on iPhone you have to ask Apple, at reportaproblem.apple.com.',
      },
      retained: {
        title: 'What stays',
        text: 'People you wrote to keep the conversation, from “Deleted user”, with phone numbers in your messages hidden. Someone who bought a title report on your property keeps it. We keep each payment’s date, amount and store number for accounting, and our reviewers’ decisions, without your name.',
      },
    },
    contact: {
      operator: { title: 'Who runs Pakka', text: '{{name}}\n{{address}}' },
      help: {
        title: 'Help and complaints',
        text: 'Write to {{email}}, in English, Hindi or Telugu.',
      },
    },
    credits: {
      localities: {
        title: 'Localities',
        text: 'The locality list is model-written, and was checked against GeoNames (CC BY 4.0), © OpenStreetMap contributors (ODbL) and Hyderabad’s open transport data. Its points are approximate.',
      },
      water: {
        title: 'Lakes and rivers',
        text: 'Each water drawing names its map’s source and date. Mapped water is not a legal boundary.',
      },
      design: {
        title: 'Type, icons and translations',
        text: 'Reports use Noto Sans (SIL Open Font License). The icons are Ionicons (MIT). The Hindi and Telugu texts are model-written.',
      },
    },
  },
  hi: {
    titles: { terms: 'शर्तें', privacy: 'गोपनीयता सूचना', contact: 'संपर्क', credits: 'डेटा आभार' },
    updated: '{{date}} को अपडेट किया गया',
    terms: {
      service: {
        title: 'पक्का क्या है',
        text: 'पक्का प्रॉपर्टी लिस्ट करने और खोजने की जगह है, जिसे {{name}} चलाता है। यह किसी बिक्री या किरायेनामे का पक्ष नहीं है और उसके लिए पैसा नहीं लेता। आपकी उम्र कम से कम 18 साल होनी चाहिए।',
      },
      checks: {
        title: 'हमारी जाँच का मतलब',
        text: 'समीक्षक हर लिस्टिंग का RERA पंजीकरण, झील क्षेत्र और मालिकाना हक़ विक्रेता के काग़ज़ों और उस दिन के सार्वजनिक रिकॉर्ड से जाँचता है। यह क़ानूनी सलाह या टाइटल की गारंटी नहीं है। पैसे देने से पहले वकील से सलाह लें।',
      },
      conduct: {
        title: 'आप क्या डाल सकते हैं',
        text: 'केवल वही प्रॉपर्टी लिस्ट करें जो आपकी हो या जिसके लिए आप अधिकृत हों। सही जानकारी और अपनी फ़ोटो दें, और सौदा होने पर लिस्टिंग हटा लें। धोखाधड़ी, दुर्व्यवहार और भेदभाव मना है। शर्तें तोड़ने वाली सामग्री और खाते हम हटा सकते हैं।',
      },
      advisor: {
        title: 'सलाहकार और अनुमान',
        text: 'सलाहकार एक प्रोग्राम है जो लाइव लिस्टिंग खोजता है। यह आपको ग़लत समझ सकता है और क़ानूनी या वित्तीय सलाह नहीं देता। दामों का दायरा, ख़र्च और EMI अनुमान हैं।',
      },
      reports: {
        title: 'टाइटल रिपोर्ट और रिफ़ंड',
        text: 'हर प्रॉपर्टी की टाइटल रिपोर्ट आप ऐप स्टोर से एक बार ख़रीदते हैं। सात दिन में न बने या दो बार भुगतान हो जाए, तो पैसा वापस मिलता है। कुछ स्टोर आपके माँगने पर ही लौटाते हैं, तब ऐप तरीक़ा बताता है।',
      },
      complaints: {
        title: 'शिकायतें',
        text: 'ऐप में किसी लिस्टिंग, बातचीत या जवाब की शिकायत और किसी को भी ब्लॉक कर सकते हैं। या {{email}} अथवा {{address}} पर लिखें। इन शर्तों पर भारतीय क़ानून लागू है।',
      },
    },
    privacy: {
      kept: {
        title: 'हम क्या रखते हैं और क्यों',
        text: 'आपका मोबाइल नंबर, साइन इन के लिए। नाम और भाषा, आपसे बात करने के लिए। शॉर्टलिस्ट, सहेजी खोजें, संदेश, विज़िट, सलाहकार से बातचीत, शिकायतें और ख़रीद, आपको दिखाने और उन पर काम करने के लिए। पिछले एक दिन में खोली लिस्टिंग, व्यू गिनने के लिए। बेचने पर आपका पहचान पत्र, लिस्टिंग, फ़ोटो और काग़ज़, जाँचने और दिखाने के लिए। हम आधार नंबर कभी नहीं माँगते। आवाज़ को लिखित में बदलकर मिटा दिया जाता है। आपकी लोकेशन फ़ोन पर ही रहती है, जब तक आप उसे लिस्टिंग का पिन न बनाएँ।',
      },
      seen: {
        title: 'इसे कौन देखता है',
        text: 'दूसरे लोग लाइव लिस्टिंग, विक्रेता का सत्यापित नाम, और संदेश भेजने पर आपका नाम देखते हैं। आपका नंबर, पहचान पत्र या काग़ज़ वे नहीं देखते: ये फ़ाइलें केवल आप और हमारे समीक्षक खोल सकते हैं। समीक्षक संदेश तभी देखते हैं जब कोई पक्ष शिकायत करे। टाइटल रिपोर्ट में काग़ज़ों और सरकारी रिकॉर्ड की बातें आ सकती हैं। हम आपका डेटा नहीं बेचते।',
      },
      stored: {
        title: 'यह कहाँ जाता है',
        text: 'डेटा भेजते समय एन्क्रिप्ट होता है और Google Firebase व हमारे फ़ाइल स्टोरेज प्रदाता के पास रहता है। SMS प्रदाता को कोड भेजने के लिए नंबर और सूचना प्रदाता को हर सूचना का पाठ मिलता है। भुगतान ऐप स्टोर लेता है। Sentry को इंस्टॉलेशन आईडी के साथ क्रैश रिपोर्ट जाती हैं, आपके नंबर या संदेशों के बिना।',
      },
      rights: {
        title: 'आपके अधिकार',
        text: 'आप अपना डेटा देख, सुधार या मिटा सकते हैं, सहमति वापस ले सकते हैं, या किसी को नामित कर सकते हैं। {{name}} को {{email}} पर लिखें। आप भारतीय डेटा संरक्षण बोर्ड से भी शिकायत कर सकते हैं।',
      },
      deleted: {
        title: 'खाता हटाने पर क्या मिटता है',
        text: 'तुरंत: आपकी प्रोफ़ाइल, पहचान पत्र, शॉर्टलिस्ट, सहेजी खोजें, सलाहकार से बातचीत और टाइटल रिपोर्ट। आप हर जगह साइन आउट होते हैं और लिस्टिंग खोज से हटती हैं। 30 दिन में: लिस्टिंग, उनके फ़ोटो और काग़ज़। जो रिपोर्ट बनी नहीं, उसका पैसा लौटता है; iPhone पर reportaproblem.apple.com पर Apple से माँगना होगा।',
      },
      retained: {
        title: 'क्या बना रहता है',
        text: 'जिन्हें आपने लिखा, उनके पास बातचीत “हटाया गया उपयोगकर्ता” नाम से रहती है, और आपके संदेशों के फ़ोन नंबर छिप जाते हैं। आपकी प्रॉपर्टी की टाइटल रिपोर्ट ख़रीदने वाले के पास वह रहती है। हिसाब के लिए हर भुगतान की तारीख़, रक़म व स्टोर नंबर, और समीक्षकों के फ़ैसले आपके नाम के बिना रहते हैं।',
      },
    },
    contact: {
      operator: { title: 'पक्का कौन चलाता है', text: '{{name}}\n{{address}}' },
      help: { title: 'मदद और शिकायत', text: '{{email}} पर अंग्रेज़ी, हिन्दी या तेलुगु में लिखें।' },
    },
    credits: {
      localities: {
        title: 'इलाके',
        text: 'इलाकों की सूची मॉडल ने लिखी है और GeoNames (CC BY 4.0), © OpenStreetMap contributors (ODbL) व हैदराबाद के खुले परिवहन डेटा से मिलाई गई है। स्थान अनुमानित हैं।',
      },
      water: {
        title: 'झीलें और नदियाँ',
        text: 'हर जलाशय चित्र के साथ नक़्शे का स्रोत और तारीख़ दी है। नक़्शे का जल क्षेत्र क़ानूनी सीमा नहीं है।',
      },
      design: {
        title: 'फ़ॉन्ट, आइकन और अनुवाद',
        text: 'रिपोर्ट में Noto Sans (SIL Open Font License) और आइकन Ionicons (MIT) हैं। हिन्दी और तेलुगु पाठ मॉडल ने लिखे हैं।',
      },
    },
  },
  te: {
    titles: { terms: 'నిబంధనలు', privacy: 'గోప్యతా ప్రకటన', contact: 'సంప్రదించండి', credits: 'డేటా మూలాలు' },
    updated: 'చివరి మార్పు: {{date}}',
    terms: {
      service: {
        title: 'పక్కా అంటే ఏమిటి',
        text: 'పక్కా ఆస్తులను లిస్ట్ చేయడానికి, వెతకడానికి ఒక వేదిక. దీన్ని {{name}} నడుపుతోంది. ఇది ఏ అమ్మకంలో, అద్దె ఒప్పందంలో భాగస్వామి కాదు, వాటి కోసం డబ్బు తీసుకోదు. మీకు కనీసం 18 ఏళ్లు ఉండాలి.',
      },
      checks: {
        title: 'మా తనిఖీల అర్థం',
        text: 'విక్రేత పత్రాలు, ఆ రోజు ప్రభుత్వ రికార్డుల ఆధారంగా సమీక్షకులు ప్రతి లిస్టింగ్‌కు RERA, చెరువు జోన్, యాజమాన్యం తనిఖీ చేస్తారు. ఇది న్యాయ సలహా కాదు, టైటిల్‌కు హామీ కాదు. డబ్బు చెల్లించే ముందు న్యాయవాదిని సంప్రదించండి.',
      },
      conduct: {
        title: 'మీరు ఏం పెట్టవచ్చు',
        text: 'మీ సొంత ఆస్తిని లేదా మీకు అధికారం ఉన్న ఆస్తిని మాత్రమే, నిజమైన వివరాలతో, మీ ఫోటోలతో లిస్ట్ చేయండి. ఒప్పందం కుదిరాక లిస్టింగ్ ఉపసంహరించండి. మోసం, దూషణ, వివక్ష నిషేధం. నిబంధనలు మీరిన సమాచారాన్ని, ఖాతాలను మేం తొలగించవచ్చు.',
      },
      advisor: {
        title: 'సలహాదారు, అంచనాలు',
        text: 'సలహాదారు లైవ్ లిస్టింగ్‌లను వెతికే ఒక ప్రోగ్రామ్. అది మిమ్మల్ని తప్పుగా అర్థం చేసుకోవచ్చు, న్యాయ లేదా ఆర్థిక సలహా ఇవ్వదు. ధరల శ్రేణులు, ఖర్చులు, EMIలు అంచనాలు మాత్రమే.',
      },
      reports: {
        title: 'టైటిల్ రిపోర్టులు, రీఫండ్‌లు',
        text: 'ఒక్కో ఆస్తి టైటిల్ రిపోర్టును యాప్ స్టోర్ ద్వారా ఒక్కసారే కొంటారు. ఏడు రోజుల్లో ఇవ్వలేకపోయినా, రెండుసార్లు చెల్లించినా డబ్బు తిరిగి వస్తుంది. కొన్ని స్టోర్లు మీరు అడిగితేనే ఇస్తాయి, అప్పుడు ఎలా అడగాలో యాప్ చెబుతుంది.',
      },
      complaints: {
        title: 'ఫిర్యాదులు',
        text: 'యాప్‌లో లిస్టింగ్, సంభాషణ లేదా జవాబుపై ఫిర్యాదు చేయవచ్చు, ఎవరినైనా బ్లాక్ చేయవచ్చు. లేదా {{email}}కు గానీ {{address}}కు గానీ రాయండి. ఈ నిబంధనలకు భారత చట్టం వర్తిస్తుంది.',
      },
    },
    privacy: {
      kept: {
        title: 'మేం ఏం ఉంచుతాం, ఎందుకు',
        text: 'సైన్ ఇన్ కోసం మీ మొబైల్ నంబర్. మిమ్మల్ని సంబోధించడానికి పేరు, భాష. మీకు చూపించడానికి, చర్య తీసుకోవడానికి మీ షార్ట్‌లిస్ట్, సేవ్ చేసిన శోధనలు, సందేశాలు, సందర్శనలు, సలహాదారు సంభాషణ, ఫిర్యాదులు, కొనుగోళ్లు. వీక్షణలు లెక్కించడానికి గత ఒక రోజులో తెరిచిన లిస్టింగ్‌లు. అమ్మితే, తనిఖీకి, ప్రదర్శనకు మీ గుర్తింపు కార్డు, లిస్టింగ్‌లు, ఫోటోలు, పత్రాలు. ఆధార్ నంబర్ ఎప్పుడూ అడగం. వాయిస్‌ను టెక్స్ట్‌గా మారుస్తాం, దాచుకోం. లిస్టింగ్ పిన్‌గా పెడితే తప్ప మీ లొకేషన్ ఫోన్‌లోనే ఉంటుంది.',
      },
      seen: {
        title: 'ఎవరు చూస్తారు',
        text: 'ఇతరులు లైవ్ లిస్టింగ్‌ను, విక్రేత ధృవీకరించిన పేరును, మీరు సందేశం పంపితే మీ పేరును చూస్తారు. మీ నంబర్, గుర్తింపు కార్డు, పత్రాలు వారికి కనబడవు: వాటిని మీరు, మా సమీక్షకులు మాత్రమే తెరవగలరు. మీలో ఒకరు ఫిర్యాదు చేస్తేనే సమీక్షకులు సందేశాలు చూస్తారు. పత్రాలు, ప్రభుత్వ రికార్డుల్లోని విషయాలు టైటిల్ రిపోర్టులో ఉండవచ్చు. మీ డేటాను అమ్మం.',
      },
      stored: {
        title: 'ఎక్కడికి వెళ్తుంది',
        text: 'డేటా ప్రయాణంలో ఎన్‌క్రిప్ట్ అవుతుంది, Google Firebase, మా ఫైల్ స్టోరేజ్ సంస్థ వద్ద ఉంటుంది. కోడ్ పంపడానికి SMS సంస్థకు మీ నంబర్, నోటిఫికేషన్ సంస్థకు నోటిఫికేషన్ పాఠం వెళ్తాయి. చెల్లింపులు యాప్ స్టోర్ తీసుకుంటుంది. మీ నంబర్, సందేశాలు లేకుండా, ఇన్‌స్టాలేషన్ ఐడీతో క్రాష్ రిపోర్టులు Sentryకి వెళ్తాయి.',
      },
      rights: {
        title: 'మీ హక్కులు',
        text: 'మీ డేటాను చూడవచ్చు, సరిచేయవచ్చు, తొలగించవచ్చు. సమ్మతి వెనక్కి తీసుకోవచ్చు, మరొకరిని నామినేట్ చేయవచ్చు. {{name}}కు {{email}} ద్వారా రాయండి. భారత డేటా పరిరక్షణ బోర్డుకూ ఫిర్యాదు చేయవచ్చు.',
      },
      deleted: {
        title: 'ఖాతా తొలగిస్తే పోయేవి',
        text: 'వెంటనే: మీ ప్రొఫైల్, గుర్తింపు కార్డు, షార్ట్‌లిస్ట్, సేవ్ చేసిన శోధనలు, సలహాదారు సంభాషణ, టైటిల్ రిపోర్టులు. అన్ని చోట్లా సైన్ అవుట్ అవుతారు, లిస్టింగ్‌లు శోధన నుంచి పోతాయి. 30 రోజుల్లో: లిస్టింగ్‌లు, వాటి ఫోటోలు, పత్రాలు. సిద్ధం కాని రిపోర్ట్ డబ్బు తిరిగి వస్తుంది; iPhoneలో reportaproblem.apple.comలో Appleను అడగాలి.',
      },
      retained: {
        title: 'మిగిలేవి',
        text: 'మీరు రాసినవారి వద్ద సంభాషణ “తొలగించిన వినియోగదారు” పేరుతో ఉంటుంది, మీ సందేశాల్లోని ఫోన్ నంబర్లు దాచబడతాయి. మీ ఆస్తిపై టైటిల్ రిపోర్ట్ కొన్నవారి వద్ద అది ఉంటుంది. లెక్కల కోసం ప్రతి చెల్లింపు తేదీ, మొత్తం, స్టోర్ నంబర్, అలాగే సమీక్షకుల నిర్ణయాలు మీ పేరు లేకుండా ఉంచుతాం.',
      },
    },
    contact: {
      operator: { title: 'పక్కాను నడిపేవారు', text: '{{name}}\n{{address}}' },
      help: { title: 'సహాయం, ఫిర్యాదులు', text: '{{email}}కు ఇంగ్లీష్, హిందీ లేదా తెలుగులో రాయండి.' },
    },
    credits: {
      localities: {
        title: 'ప్రాంతాలు',
        text: 'ప్రాంతాల జాబితాను మోడల్ రాసింది. GeoNames (CC BY 4.0), © OpenStreetMap contributors (ODbL), హైదరాబాద్ రవాణా ఓపెన్ డేటాతో సరిచూశాం. స్థానాలు సుమారుగా ఉంటాయి.',
      },
      water: {
        title: 'చెరువులు, నదులు',
        text: 'ప్రతి జలవనరు చిత్రం వద్ద మ్యాప్ మూలం, తేదీ ఉంటాయి. మ్యాప్‌లోని నీటి పరిధి చట్టపరమైన హద్దు కాదు.',
      },
      design: {
        title: 'ఫాంట్లు, ఐకాన్లు, అనువాదాలు',
        text: 'రిపోర్టుల్లో Noto Sans (SIL Open Font License), ఐకాన్లు Ionicons (MIT). హిందీ, తెలుగు పాఠాలను మోడల్ రాసింది.',
      },
    },
  },
});
