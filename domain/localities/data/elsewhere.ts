/** Places outside the area that Pakka serves. */
// prettier-ignore
export const ELSEWHERE: readonly string[] = [
  'Mumbai', 'Bombay', 'Thane', 'Pune', 'Nagpur', 'Nashik', 'Aurangabad', 'Solapur', 'Kolhapur',
  'Nanded', 'Delhi', 'Noida', 'Gurgaon', 'Gurugram', 'Ghaziabad', 'Faridabad', 'Chandigarh',
  'Mohali', 'Srinagar', 'Jaipur', 'Jodhpur', 'Udaipur', 'Lucknow', 'Kanpur', 'Agra', 'Varanasi',
  'Patna', 'Ranchi', 'Kolkata', 'Calcutta', 'Bhubaneswar', 'Guwahati', 'Raipur', 'Bhopal', 'Indore',
  'Ahmedabad', 'Surat', 'Vadodara', 'Baroda', 'Bengaluru', 'Bangalore', 'Mysuru', 'Mysore',
  'Mangaluru', 'Mangalore', 'Hubli', 'Bidar', 'Gulbarga', 'Chennai', 'Madras', 'Coimbatore',
  'Madurai', 'Kochi', 'Trivandrum', 'Vijayawada', 'Visakhapatnam', 'Vizag', 'Guntur', 'Amaravati',
  'Tirupati', 'Nellore', 'Kurnool', 'Kakinada', 'Rajahmundry', 'Kadapa', 'Anantapur', 'Ongole',
  'Warangal', 'Hanamkonda', 'Karimnagar', 'Nizamabad', 'Khammam', 'Kothagudem', 'Nalgonda',
  'Mahbubnagar', 'Adilabad', 'Siddipet', 'Suryapet', 'Zaheerabad',
  'Andhra Pradesh', 'Karnataka', 'Maharashtra', 'Tamil Nadu', 'Kerala', 'Gujarat', 'Goa', 'Haryana',
  'Uttar Pradesh', 'Madhya Pradesh', 'Rajasthan', 'West Bengal', 'Punjab', 'Odisha',
  'दिल्ली', 'बेंगलुरु', 'बैंगलोर', 'नोएडा', 'पटना', 'श्रीनगर', 'अहमदाबाद', 'नागपुर', 'कानपुर',
  // Well known in their own cities, and a slip of the thumb from one of our names.
  'Bandra', 'Belapur', 'Badlapur', 'Baner', 'Behala', 'Malleshwaram', 'Mahadevapura', 'Gannavaram',
  'Miryalaguda', 'Kota',
];
