id: malaga
name: Málaga
nameKo: 말라가
localName: Málaga
country: ES
area: southern
lat: 36.7206
lng: -4.4205
timezone: Europe/Madrid
rank: 64
nights: {min: 1, usual: 2, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [beach, art, food]
scene: harbour
palette: noon
description:
  en: Picasso's birthplace pairs a Moorish fortress with a palm-lined port. Sardines grill on the beach.
  ko: 피카소가 태어난 햇살 가득한 항구예요. 성벽에 올랐다가 해변에서 정어리구이를 맛봐요.
activities:
  - {en: Alcazaba, ko: 알카사바}
  - {en: Picasso Museum, ko: 피카소 미술관}
  - {en: Malagueta beach, ko: 말라게타 해변}
nearby:
  - {name: Nerja, nameKo: 네르하, lat: 36.7455, lng: -3.8765, travelMinutes: 70}
  - {name: Mijas, nameKo: 미하스, lat: 36.596, lng: -4.637, travelMinutes: 60}
  - {name: Ronda, nameKo: 론다, lat: 36.7423, lng: -5.1664, travelMinutes: 120}
passInfo:
  mainStation: Málaga María Zambrano
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE and other long-distance Renfe trains need a reservation. OUIGO does not accept passes.
    ko: AVE 등 렌페 장거리 열차는 예약이 필요해요. 위고는 패스로 탈 수 없어요.
