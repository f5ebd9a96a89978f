id: groningen
name: Groningen
nameKo: 흐로닝언
localName: Groningen
aliases: [그로닝겐]
country: NL
area: western
lat: 53.219
lng: 6.568
timezone: Europe/Amsterdam
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [nightlife, art]
scene: canal
palette: dusk
description:
  en: Students on bicycles run the capital of the north. Its art museum floats like a pile of toys.
  ko: 자전거 탄 학생들이 주인공인 북부 도시예요. 장난감 같은 미술관이 운하에 떠 있어요.
activities:
  - {en: Groninger Museum, ko: 흐로닝어르 미술관}
  - {en: Martini Tower, ko: 마르티니 탑}
  - {en: Forum roof, ko: 포럼 옥상}
nearby:
  - {name: Bourtange, nameKo: 부르탕어, lat: 53.0066, lng: 7.192, travelMinutes: 55}
connections:
  - id: the-hague-groningen-intercity
    mode: train
    operatorId: ns
    service: Intercity
    calls: {the-hague: 0, gouda: 19, utrecht: 38, groningen: 158}
    fareEur: 32
    isPassCovered: true
    isApproximate: true
  - id: amsterdam-groningen-intercity
    mode: train
    operatorId: ns
    service: Intercity
    calls: {amsterdam: 0, groningen: 125}
    fareEur: 31
    isPassCovered: true
    changeAt: [Almere Centrum]
    isApproximate: true
places:
  - id: groninger-museum
    name: Groninger Museum
    nameKo: 흐로닝어르 미술관
    kind: gallery
    lat: 53.21194
    lng: 6.56556
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Postmodern pavilions in the canal", ko: "운하에 뜬 포스트모던 건물"}
  - id: martini-tower
    name: Martini Tower
    nameKo: 마르티니 탑
    kind: viewpoint
    lat: 53.21917
    lng: 6.56806
    visitMinutes: 40
    description: {en: "The old grey tower over the market", ko: "광장을 굽어보는 오래된 탑"}
  - id: forum-groningen
    name: Forum Groningen
    nameKo: 포럼 흐로닝언
    kind: viewpoint
    lat: 53.21881
    lng: 6.57024
    visitMinutes: 45
    description: {en: "Criss-cross escalators to a free roof", ko: "무료 옥상이 있는 문화 센터"}
  - id: bourtange
    name: Bourtange
    nameKo: 부르탕어 요새
    kind: castle
    lat: 53.006
    lng: 7.192
    visitMinutes: 240
    isExcursion: true
    description: {en: "A village inside a star of moats", ko: "별 모양 해자 속의 마을"}
  - id: dokjard
    name: Dokjard
    kind: restaurant
    lat: 53.21987
    lng: 6.5571
    visitMinutes: 75
    description: {en: "A bistro and brewery in a harbour warehouse", ko: "항구 창고의 비스트로 겸 양조장"}
  - id: folkingestraat
    name: Folkingestraat
    nameKo: 폴킹어 거리
    kind: shoppingStreet
    lat: 53.2152
    lng: 6.5648
    visitMinutes: 30
    description: {en: "Delis and independents near the station", ko: "개성 있는 가게가 모인 길"}
