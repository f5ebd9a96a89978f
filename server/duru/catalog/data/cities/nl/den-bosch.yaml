id: den-bosch
name: Den Bosch
nameKo: 덴보스
localName: "'s-Hertogenbosch"
aliases: [스헤르토헨보스]
country: NL
area: western
lat: 51.689
lng: 5.304
timezone: Europe/Amsterdam
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [art, food, history]
scene: cathedral
palette: spring
description:
  en: Boats slip under the houses of Hieronymus Bosch's town. Save room for a fist-sized chocolate puff.
  ko: 화가 보스의 고향에서는 배가 집 아래 물길로 다녀요. 주먹만 한 초콜릿 슈도 맛보세요.
activities:
  - {en: Underground boat, ko: 지하 운하 보트}
  - {en: St John's, ko: 성 요한 대성당}
  - {en: Bossche bol, ko: 보스 볼}
nearby:
  - {name: Efteling, nameKo: 에프텔링, lat: 51.65, lng: 5.049, travelMinutes: 40}
connections:
  - id: alkmaar-maastricht-intercity
    mode: train
    operatorId: ns
    service: Intercity
    calls: {alkmaar: 0, amsterdam: 36, utrecht: 65, den-bosch: 95, eindhoven: 115, maastricht: 178}
    fareEur: 32
    isPassCovered: true
    isApproximate: true
places:
  - id: st-johns-cathedral
    name: St John's Cathedral
    nameKo: 성 요한 대성당
    kind: church
    lat: 51.68806
    lng: 5.30833
    visitMinutes: 45
    description: {en: "Look for the angel with a mobile phone", ko: "휴대폰을 든 천사상을 찾아보세요"}
  - id: jheronimus-bosch-art-center
    name: Jheronimus Bosch Art Center
    nameKo: 보스 아트 센터
    kind: gallery
    lat: 51.68829
    lng: 5.31242
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Every Bosch in full-size reproduction", ko: "보스의 전 작품을 복제로 봐요"}
  - id: noordbrabants-museum
    name: Noordbrabants Museum
    nameKo: 북브라반트 미술관
    kind: gallery
    lat: 51.68639
    lng: 5.30472
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Van Gogh's early, dark Brabant years", ko: "고흐의 초기 작품"}
  - id: efteling
    name: Efteling
    nameKo: 에프텔링
    kind: amusement
    lat: 51.6498
    lng: 5.0437
    visitMinutes: 420
    bookAhead: true
    isExcursion: true
    description: {en: "A fairy-tale theme park in the woods", ko: "숲속의 동화 테마파크"}
  - id: jan-de-groot
    name: Jan de Groot
    nameKo: 얀 더 흐로트
    kind: dessert
    lat: 51.6906
    lng: 5.2968
    visitMinutes: 20
    description: {en: "The bakery of the Bossche bol", ko: "초콜릿 슈 보스 볼의 명가"}
  - id: markt
    name: Markt
    nameKo: 마르크트 광장
    kind: market
    lat: 51.6892
    lng: 5.3035
    visitMinutes: 40
    description: {en: "Market days on the triangular main square", ko: "삼각형 중앙 광장에 서는 장"}
