id: amsterdam
name: Amsterdam
nameKo: 암스테르담
localName: Amsterdam
aliases: [암스텔담]
country: NL
area: western
lat: 52.3731
lng: 4.8926
timezone: Europe/Amsterdam
rank: 13
nights: {min: 2, usual: 3, max: 4}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [art, nightlife, romance, history]
scene: canal
palette: golden
description:
  en: Narrow gabled houses lean over rings of canals. Rembrandt and Van Gogh hang a lawn apart.
  ko: 좁고 높은 집들이 운하를 따라 늘어서 있어요. 렘브란트와 고흐를 하루에 만날 수 있어요.
activities:
  - {en: Van Gogh Museum, ko: 반 고흐 미술관}
  - {en: Canal cruise, ko: 운하 크루즈}
  - {en: Jordaan, ko: 요르단 지구}
nearby:
  - {name: Zaanse Schans, nameKo: 잔세스칸스, lat: 52.4739, lng: 4.8164, travelMinutes: 35}
  - {name: Keukenhof, nameKo: 쾨켄호프, lat: 52.2689, lng: 4.5472, travelMinutes: 60}
  - {name: Haarlem, nameKo: 하를럼, lat: 52.3812, lng: 4.636, travelMinutes: 15}
passInfo:
  mainStation: Amsterdam Centraal
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Eurostar needs a reservation and Intercity direct via Schiphol a supplement; other NS trains need neither.
    ko: 유로스타는 예약이, 스히폴을 지나는 인터시티 다이렉트는 추가 요금이 필요해요. 다른 NS 열차는 그냥 타요.
