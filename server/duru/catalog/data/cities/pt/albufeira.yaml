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
places:
  - id: benagil-cave
    name: Benagil Cave
    nameKo: 베나길 동굴
    kind: nature
    lat: 37.0875
    lng: -8.42583
    visitMinutes: 180
    bookAhead: true
    isExcursion: true
    description: {en: "A domed sea cave, entered only by boat", ko: "배로만 들어가는 천장 뚫린 동굴"}
  - id: falesia-beach
    name: Falésia Beach
    nameKo: 팔레지아 해변
    kind: beach
    lat: 37.08667
    lng: -8.17
    visitMinutes: 120
    description: {en: "Six kilometres of red cliff", ko: "붉은 절벽이 6km 이어진 해변"}
  - id: fishermen-s-beach
    name: Fishermen's Beach
    nameKo: 어부의 해변
    localName: Praia dos Pescadores
    kind: beach
    lat: 37.0869
    lng: -8.24975
    visitMinutes: 120
    description: {en: "The sand below the old town", ko: "구시가 바로 아래 해변"}
  - id: praia-da-marinha
    name: Praia da Marinha
    nameKo: 마리냐 해변
    kind: nature
    lat: 37.0897
    lng: -8.41202
    visitMinutes: 120
    description: {en: "Twin arches on the Seven Valleys trail", ko: "쌍둥이 아치가 보이는 절벽 길"}
  - id: silves-castle
    name: Silves Castle
    nameKo: 실베스 성
    kind: castle
    lat: 37.19099
    lng: -8.43791
    visitMinutes: 75
    isExcursion: true
    description: {en: "Red walls of the Moorish capital", ko: "옛 이슬람 수도의 붉은 성"}
