const names = (list: string): string[] => list.split(',').map(name => name.trim());

/** Neighbourhoods and towns that are not in or around Hyderabad. Model-written. */
export const PLACES_IN_OTHER_CITIES = names(`
  Whitefield, Koramangala, Indiranagar, Jayanagar, HSR Layout, BTM Layout, Electronic City,
  Marathahalli, Hebbal, Yelahanka, Bellandur, Sarjapur, Malleshwaram, Rajajinagar, Banashankari,
  JP Nagar, KR Puram, RT Nagar, Basavanagudi, Kengeri, Hennur, Mahadevapura, Domlur, Nagawara,
  Andheri, Andheri West, Bandra, Powai, Juhu, Worli, Dadar, Borivali, Malad, Goregaon, Kandivali,
  Chembur, Ghatkopar, Mulund, Kurla, Colaba, Vashi, Kharghar, Panvel, Belapur, Badlapur, Kalyan,
  Navi Mumbai, Mira Road, Hinjewadi, Kothrud, Baner, Wakad, Hadapsar, Kharadi, Viman Nagar, Kondhwa,
  Salt Lake, New Town, Rajarhat, Ballygunge, Behala, Howrah, Jadavpur, Alipore, Tollygunge, Garia,
  Anna Nagar, T Nagar, Adyar, Velachery, Tambaram, Porur, Mylapore, Guindy, Ambattur, Saidapet,
  Besant Nagar, Perambur, Madipakkam, Sholinganallur, Kolathur, Dwarka, Rohini, Saket, Karol Bagh,
  Lajpat Nagar, Vasant Kunj, Hauz Khas, Janakpuri, Mayur Vihar, Tilak Nagar, Laxmi Nagar,
  Malviya Nagar, Patel Nagar, Chanakyapuri, Defence Colony, Connaught Place, Indirapuram, Sahibabad,
  Noida, Greater Noida, Gurgaon, DLF Cyber City, Gomti Nagar, Hazratganj, Navrangpura, Maninagar,
  Vijayawada, Benz Circle, Gajuwaka, Madhurawada, MVP Colony, Mangalagiri, Tadepalli, Gannavaram,
  Tenali, Eluru, Bhimavaram, Vizianagaram, Srikakulam, Machilipatnam, Madanapalle, Nandyal, Kazipet,
  Warangal, Ramagundam, Mancherial, Miryalaguda, Kamareddy, Wanaparthy, Kota, Ajmer, Amritsar,
  Meerut, Rampur, Mirzapur, Bilaspur, Jabalpur, Salem, Manipal, Udupi, Kollam, Kottayam, Shimla,
  London, Dubai, Singapore, अंधेरी, नोएडा, मुंबई, द्वारका, लाजपत नगर, जयपुर, कोरमंगला, విజయవాడ,
  గుంటూరు, విశాఖపట్నం, వరంగల్, గాజువాక, తిరుపతి, బెంగళూరు`);

/** More of the same. Never tune on these: they show how the matcher does on names it has not met. */
export const UNSEEN_PLACES = names(`
  Bommanahalli, Banaswadi, Thanisandra, Devanahalli, Ulsoor, Frazer Town, Yeshwanthpur, Varthur,
  Kadugodi, Nagarbhavi, Kanakapura, Sadashivanagar, Jakkur, Horamavu, Santacruz, Vile Parle, Versova,
  Lower Parel, Matunga, Wadala, Vikhroli, Bhandup, Dombivli, Airoli, Nerul, Virar, Aundh, Magarpatta,
  Wagholi, Pimpri, Balewadi, Koregaon Park, Nungambakkam, Kodambakkam, Chromepet, Pallavaram, Egmore,
  Medavakkam, Perungudi, Royapettah, Avadi, Dum Dum, Barasat, Park Street, Bhowanipore, Pitampura,
  Greater Kailash, Uttam Nagar, Shahdara, Okhla, Vaishali, Chhatarpur, Rajouri Garden, Bopal,
  Vastrapur, Mansarovar, Aliganj, Kakkanad, Edappally, Gandhipuram, Seethammadhara, Rushikonda,
  Patamata, Poranki, Gollapudi, Anakapalli, Chittoor, Proddatur, Jagtial, Sircilla, Dehradun, Rajkot,
  Ludhiana, Gwalior, Jamshedpur, Cuttack, Gorakhpur, Thrissur, Vellore, Belgaum`);
