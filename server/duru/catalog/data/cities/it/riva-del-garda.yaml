id: riva-del-garda
name: Riva del Garda
nameKo: 리바 델 가르다
localName: Riva del Garda
country: IT
area: alps
lat: 45.885
lng: 10.841
timezone: Europe/Rome
rank: 500
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family, friends]
tastes: [nature, beach]
scene: alpine-lake
palette: noon
description:
  en: Cliffs close in on Lake Garda's northern tip. Steady winds bring sailors, and a ledge road brings cyclists.
  ko: 절벽이 호수를 감싸는 가르다의 북쪽 끝이에요. 벼랑길을 걷거나 윈드서핑을 배워요.
activities:
  - {en: Ponale trail, ko: 포날레 길}
  - {en: Windsurfing, ko: 윈드서핑}
  - {en: Varone waterfall, ko: 바로네 폭포}
nearby:
  - {name: Malcesine, nameKo: 말체시네, lat: 45.764, lng: 10.808, travelMinutes: 30}
  - {name: Limone sul Garda, nameKo: 리모네, lat: 45.8145, lng: 10.7928, travelMinutes: 25}
connections:
  - id: sirmione-riva-del-garda-ferry
    mode: ferry
    operatorId: navigazione-laghi
    calls: {sirmione: 0, riva-del-garda: 225}
    fareEur: 17
    months: [4, 5, 6, 7, 8, 9, 10]
    isApproximate: true
  - id: trento-riva-del-garda-bus
    mode: bus
    operatorId: trentino-trasporti
    calls: {trento: 0, riva-del-garda: 80}
    fareEur: 5
    isApproximate: true
  - id: verona-riva-del-garda-bus
    mode: bus
    operatorId: atv-verona
    calls: {verona: 0, riva-del-garda: 145}
    fareEur: 7
    isApproximate: true
