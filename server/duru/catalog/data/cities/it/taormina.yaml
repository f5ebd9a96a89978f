id: taormina
name: Taormina
nameKo: 타오르미나
localName: Taormina
country: IT
area: southern
lat: 37.8523
lng: 15.2875
timezone: Europe/Rome
rank: 80
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [romance, beach, history]
scene: cliffs
palette: spring
description:
  en: A Greek theatre frames Etna and the Ionian Sea. A cable car drops from the old town to the coves.
  ko: 고대 극장 너머로 에트나 화산과 바다가 펼쳐져요. 케이블카로 내려가면 바로 해변이에요.
activities:
  - {en: Greek Theatre, ko: 그리스 극장}
  - {en: Isola Bella, ko: 이솔라 벨라}
  - {en: Etna trip, ko: 에트나 화산}
nearby:
  - {name: Castelmola, nameKo: 카스텔몰라, lat: 37.8586, lng: 15.2775, travelMinutes: 15}
  - {name: Catania, nameKo: 카타니아, lat: 37.5025, lng: 15.0872, travelMinutes: 70}
passInfo:
  mainStation: Taormina-Giardini
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Intercity trains need a reservation; regional trains do not.
    ko: 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
places:
  - id: greek-theatre
    name: Greek Theatre
    nameKo: 그리스 극장
    kind: ruins
    lat: 37.85245
    lng: 15.29212
    visitMinutes: 75
    description: {en: "Etna framed by the broken stage", ko: "무대 너머로 보이는 에트나 화산"}
  - id: isola-bella
    name: Isola Bella
    nameKo: 이솔라 벨라
    kind: beach
    lat: 37.85
    lng: 15.3
    visitMinutes: 150
    description: {en: "An islet reached by a pebble bar", ko: "자갈길로 건너가는 작은 섬"}
  - id: piazza-ix-aprile
    name: Piazza IX Aprile
    nameKo: 4월 9일 광장
    kind: square
    lat: 37.85154
    lng: 15.28545
    visitMinutes: 30
    description: {en: "A chequered terrace above the sea", ko: "바다 위 체크무늬 테라스"}
  - id: villa-comunale
    name: Villa Comunale
    nameKo: 시민 공원
    kind: park
    lat: 37.85088
    lng: 15.28977
    visitMinutes: 40
    description: {en: "An Englishwoman's garden of follies", ko: "바다가 보이는 영국식 정원"}
  - id: mount-etna
    name: Mount Etna
    nameKo: 에트나 화산
    kind: nature
    lat: 37.75083
    lng: 14.99322
    visitMinutes: 420
    isExcursion: true
    description: {en: "Cable car and guided walks to the craters", ko: "케이블카로 오르는 활화산"}
  - id: castelmola
    name: Castelmola
    nameKo: 카스텔몰라
    kind: district
    lat: 37.8586
    lng: 15.2775
    visitMinutes: 90
    description: {en: "Almond wine in the village above", ko: "아몬드 와인을 맛보는 윗마을"}
  - id: alcantara-gorge
    name: Alcantara Gorge
    nameKo: 알칸타라 협곡
    kind: nature
    lat: 37.88007
    lng: 15.17344
    visitMinutes: 180
    isExcursion: true
    description: {en: "Wade between basalt columns", ko: "주상절리 사이를 걷는 계곡"}
  - id: duomo
    name: Duomo
    nameKo: 타오르미나 대성당
    kind: church
    lat: 37.851
    lng: 15.2828
    visitMinutes: 20
    description: {en: "Fortress-like church by a baroque fountain", ko: "요새를 닮은 광장의 성당"}
  - id: palazzo-corvaja
    name: Palazzo Corvaja
    nameKo: 코르바야 궁전
    kind: palace
    lat: 37.85394
    lng: 15.28848
    visitMinutes: 15
    description: {en: "Arab tower and Gothic windows on the Corso", ko: "움베르토 거리 입구의 중세 저택"}
  - id: bam-bar
    name: Bam Bar
    nameKo: 밤 바
    kind: dessert
    lat: 37.853
    lng: 15.2885
    visitMinutes: 30
    description: {en: "Almond granita with a warm brioche", ko: "아몬드 그라니타와 따뜻한 브리오슈"}
  - id: corso-umberto
    name: Corso Umberto
    nameKo: 움베르토 거리
    kind: shoppingStreet
    lat: 37.8521
    lng: 15.2862
    visitMinutes: 45
    description: {en: "Ceramics and boutiques between two gates", ko: "두 성문 사이의 도자기와 부티크 거리"}
