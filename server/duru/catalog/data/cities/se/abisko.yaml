id: abisko
name: Abisko
nameKo: 아비스코
localName: Abisko
country: SE
area: northern
lat: 68.354
lng: 18.82
timezone: Europe/Stockholm
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [1, 2, 3, 7, 8, 9, 12]
suits: [solo, couple, friends]
tastes: [nature]
scene: arctic
palette: night
description:
  en: Mountains keep the clouds off, so auroras show more often. In summer the King's Trail starts here.
  ko: 산이 구름을 막아 줘 오로라를 보기 좋은 곳이에요. 여름에는 쿵스레덴 트레킹이 시작돼요.
activities:
  - {en: Aurora Sky Station, ko: 오로라 스카이 스테이션}
  - {en: Kungsleden, ko: 쿵스레덴}
nearby:
  - {name: Björkliden, nameKo: 비에르클리덴, lat: 68.407, lng: 18.686, travelMinutes: 12}
  - {name: Narvik, nameKo: 나르비크, lat: 68.4385, lng: 17.4272, travelMinutes: 95}
passInfo:
  mainStation: Abisko Östra
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Night trains from Stockholm need a reservation, and berths sell out in winter.
    ko: 스톡홀름에서 오는 야간열차는 예약이 필요하고 겨울에는 침대칸이 일찍 매진돼요.
places:
  - id: abisko-national-park
    name: Abisko National Park
    nameKo: 아비스코 국립공원
    kind: nature
    lat: 68.3243
    lng: 18.68073
    visitMinutes: 150
    description: {en: "Birch woods at the start of the Kungsleden", ko: "쿵스레덴이 시작되는 자작나무 숲"}
  - id: aurora-sky-station
    name: Aurora Sky Station
    nameKo: 오로라 스카이 스테이션
    kind: viewpoint
    lat: 68.3617
    lng: 18.7236
    visitMinutes: 180
    bookAhead: true
    description: {en: "A night chairlift up Mount Nuolja", ko: "밤에 리프트로 오르는 관측소"}
  - id: abisko-canyon
    name: Abisko Canyon
    nameKo: 아비스코 협곡
    kind: nature
    lat: 68.3578
    lng: 18.775
    visitMinutes: 60
    description: {en: "Blue water in summer, icefalls in winter", ko: "여름엔 급류, 겨울엔 빙벽"}
  - id: tornetrask
    name: Torneträsk
    nameKo: 토르네트레스크 호수
    kind: nature
    lat: 68.363
    lng: 18.828
    visitMinutes: 60
    description: {en: "A dark shore with an open northern sky", ko: "북쪽 하늘이 트인 오로라 명소"}
  - id: lapporten
    name: Lapporten
    nameKo: 라포르텐
    kind: viewpoint
    lat: 68.26824
    lng: 18.97682
    visitMinutes: 60
    isExcursion: true
    description: {en: "The U-shaped gap on the skyline, seen from afar", ko: "멀리서 바라보는 U자 골짜기"}
  - id: silverfallet
    name: Silverfallet
    nameKo: 실베르 폭포
    kind: nature
    lat: 68.40194
    lng: 18.69528
    visitMinutes: 75
    description: {en: "Cascades into the lake at Björkliden", ko: "호수로 떨어지는 은빛 폭포"}
