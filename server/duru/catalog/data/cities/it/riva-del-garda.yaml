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
places:
  - id: bastione
    name: Bastione
    nameKo: 바스티오네
    kind: viewpoint
    lat: 45.88489
    lng: 10.83592
    visitMinutes: 60
    description: {en: "A glass lift to a Venetian tower", ko: "유리 엘리베이터로 오르는 요새"}
  - id: varone-waterfall
    name: Varone Waterfall
    nameKo: 바로네 폭포
    kind: nature
    lat: 45.91142
    lng: 10.83433
    visitMinutes: 60
    description: {en: "Thunders down inside a rock cleft", ko: "바위 틈 속으로 쏟아지는 폭포"}
  - id: lake-tenno
    name: Lake Tenno
    nameKo: 텐노 호수
    kind: nature
    lat: 45.93806
    lng: 10.81583
    visitMinutes: 120
    description: {en: "A small turquoise lake for swimming", ko: "수영하기 좋은 청록빛 호수"}
  - id: malcesine-castle
    name: Malcesine Castle
    nameKo: 말체시네 성
    localName: Castello Scaligero
    kind: castle
    lat: 45.76617
    lng: 10.80848
    visitMinutes: 75
    description: {en: "Lakeside keep that Goethe sketched", ko: "괴테가 스케치한 호숫가 성"}
  - id: arco-castle
    name: Arco Castle
    nameKo: 아르코 성
    kind: castle
    lat: 45.92217
    lng: 10.88827
    visitMinutes: 75
    description: {en: "Ruins on a cliff above olive groves", ko: "올리브밭 위 절벽의 성터"}
