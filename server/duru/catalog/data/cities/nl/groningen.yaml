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
