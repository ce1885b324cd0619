import { inEveryLanguage } from '../../../domain/language';

export const legal = inEveryLanguage({
  en: {
    titles: { terms: 'Terms', privacy: 'Privacy notice' },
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
      complaints: {
        title: 'Complaints',
        text: 'Write to {{email}} or to {{address}}. Indian law governs these terms.',
      },
    },
    privacy: {
      kept: {
        title: 'What we keep, and why',
        text: 'Your mobile number, to sign you in. Your name and language, to address you. If you sell, your ID, listings, photos and property papers, to check and show the listings. We never ask for an Aadhaar number.',
      },
      seen: {
        title: 'Who sees it',
        text: 'Other users see a live listing, with its seller’s verified name. They never see your number, ID or papers: only you and our reviewers can open those files. We do not sell your data.',
      },
      stored: {
        title: 'Where it goes',
        text: 'It is encrypted in transit and stored with Google Firebase and our file storage provider. Our SMS provider gets your number to deliver the code.',
      },
      rights: {
        title: 'Your rights',
        text: 'You can see, correct or erase your data, withdraw consent, or name someone to act for you. Write to {{name}} at {{email}}. You may also complain to the Data Protection Board of India.',
      },
    },
  },
  hi: {
    titles: { terms: 'शर्तें', privacy: 'गोपनीयता सूचना' },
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
      complaints: {
        title: 'शिकायतें',
        text: '{{email}} या {{address}} पर लिखें। इन शर्तों पर भारतीय क़ानून लागू है।',
      },
    },
    privacy: {
      kept: {
        title: 'हम क्या रखते हैं और क्यों',
        text: 'साइन इन के लिए आपका मोबाइल नंबर। आपसे बात करने के लिए नाम और भाषा। आप बेचते हैं तो जाँचने और दिखाने के लिए आपकी ID, लिस्टिंग, फ़ोटो और प्रॉपर्टी के काग़ज़। हम आधार नंबर कभी नहीं माँगते।',
      },
      seen: {
        title: 'इसे कौन देखता है',
        text: 'दूसरे लोग लाइव लिस्टिंग और विक्रेता का सत्यापित नाम देखते हैं। आपका नंबर, ID या काग़ज़ उन्हें कभी नहीं दिखते: ये फ़ाइलें केवल आप और हमारे समीक्षक खोल सकते हैं। हम आपका डेटा नहीं बेचते।',
      },
      stored: {
        title: 'यह कहाँ जाता है',
        text: 'यह भेजते समय एन्क्रिप्ट रहता है और Google Firebase तथा हमारे फ़ाइल स्टोरेज प्रदाता के पास रखा जाता है। कोड भेजने के लिए SMS प्रदाता को आपका नंबर मिलता है।',
      },
      rights: {
        title: 'आपके अधिकार',
        text: 'आप अपना डेटा देख, सुधार या मिटा सकते हैं, सहमति वापस ले सकते हैं, या किसी को नामित कर सकते हैं। {{name}} को {{email}} पर लिखें। आप भारतीय डेटा संरक्षण बोर्ड से भी शिकायत कर सकते हैं।',
      },
    },
  },
  te: {
    titles: { terms: 'నిబంధనలు', privacy: 'గోప్యతా ప్రకటన' },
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
      complaints: {
        title: 'ఫిర్యాదులు',
        text: '{{email}} లేదా {{address}} చిరునామాకు రాయండి. ఈ నిబంధనలకు భారత చట్టాలు వర్తిస్తాయి.',
      },
    },
    privacy: {
      kept: {
        title: 'మేం ఏం ఉంచుతాం, ఎందుకు',
        text: 'సైన్ ఇన్ కోసం మీ మొబైల్ నంబర్. మిమ్మల్ని సంబోధించడానికి పేరు, భాష. మీరు అమ్మితే, తనిఖీ చేసి చూపడానికి మీ ID, లిస్టింగ్‌లు, ఫోటోలు, ఆస్తి పత్రాలు. ఆధార్ నంబర్ ఎప్పుడూ అడగం.',
      },
      seen: {
        title: 'ఎవరు చూస్తారు',
        text: 'ఇతరులకు లైవ్ లిస్టింగ్, విక్రేత ధృవీకరించిన పేరు కనిపిస్తాయి. మీ నంబర్, ID, పత్రాలు కనిపించవు: ఆ ఫైళ్లను మీరు, మా సమీక్షకులు మాత్రమే తెరవగలరు. మీ డేటాను అమ్మం.',
      },
      stored: {
        title: 'ఎక్కడికి వెళ్తుంది',
        text: 'ఇది ఎన్‌క్రిప్ట్ అయి ప్రయాణిస్తుంది. Google Firebase, మా ఫైల్ స్టోరేజ్ సంస్థ వద్ద భద్రపరుస్తాం. కోడ్ పంపడానికి SMS సంస్థకు మీ నంబర్ ఇస్తాం.',
      },
      rights: {
        title: 'మీ హక్కులు',
        text: 'మీ డేటాను చూడవచ్చు, సరిచేయవచ్చు, తొలగించవచ్చు. సమ్మతి వెనక్కి తీసుకోవచ్చు, మరొకరిని నామినేట్ చేయవచ్చు. {{name}}కు {{email}} ద్వారా రాయండి. భారత డేటా పరిరక్షణ బోర్డుకూ ఫిర్యాదు చేయవచ్చు.',
      },
    },
  },
});
