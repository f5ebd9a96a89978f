id: albufeira
name: Albufeira
nameKo: 알부페이라
localName: Albufeira
country: PT
area: southern
lat: 37.088
lng: -8.251
timezone: Europe/Lisbon
rank: 350
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [family, friends]
tastes: [beach, nightlife]
scene: beach
palette: sunset
description:
  en: The Algarve's busiest resort has a white old town above the sand. Boats leave for the Benagil sea cave.
  ko: 알가르브에서 가장 활기찬 휴양지예요. 천장이 뚫린 베나길 동굴로 보트가 떠나요.
activities:
  - {en: Benagil cave, ko: 베나길 동굴}
  - {en: Falésia beach, ko: 팔레지아 해변}
  - {en: Old town bars, ko: 구시가 바}
nearby:
  - {name: Benagil, nameKo: 베나길, lat: 37.0875, lng: -8.4258, travelMinutes: 35}
passInfo:
  mainStation: Albufeira-Ferreiras
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Alfa Pendular and Intercidades trains need a reservation; regional and urban trains do not.
    ko: 알파 펜둘라르와 IC는 예약이 필요하고 지역·근교 열차는 예약 없이 타요.
