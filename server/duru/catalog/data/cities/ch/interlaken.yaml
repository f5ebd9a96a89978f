id: interlaken
name: Interlaken
nameKo: 인터라켄
localName: Interlaken
aliases: [인터라켄 오스트]
country: CH
area: alps
lat: 46.6863
lng: 7.8632
timezone: Europe/Zurich
rank: 6
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [nature, romance]
scene: alpine-lake
palette: noon
description:
  en: A town between two turquoise lakes, below the Jungfrau. Mountain trains leave all day and paragliders land in town.
  ko: 두 호수 사이에 자리한 융프라우 여행의 거점이에요. 산악열차를 타고 만년설까지 올라가요.
activities:
  - {en: Jungfraujoch, ko: 융프라우요흐}
  - {en: Paragliding, ko: 패러글라이딩}
  - {en: Lake cruise, ko: 호수 유람선}
nearby:
  - {name: Grindelwald, nameKo: 그린델발트, lat: 46.6242, lng: 8.0414, travelMinutes: 35}
  - {name: Lauterbrunnen, nameKo: 라우터브루넨, lat: 46.5935, lng: 7.9091, travelMinutes: 20}
  - {name: Spiez, nameKo: 슈피츠, lat: 46.6884, lng: 7.6822, travelMinutes: 20}
passInfo:
  mainStation: Interlaken Ost
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: No reservation is required; one is recommended on the GoldenPass Express.
    ko: 예약 없이 탈 수 있고 골든패스 익스프레스는 예약을 권해요.
  benefits:
    en: Both passes cover the boats on Lake Thun and Lake Brienz.
    ko: 두 패스 모두 툰 호수와 브리엔츠 호수 유람선을 탈 수 있어요.
places:
  - id: jungfraujoch
    name: Jungfraujoch
    nameKo: 융프라우요흐
    kind: ride
    lat: 46.54778
    lng: 7.98306
    visitMinutes: 420
    bookAhead: true
    isExcursion: true
    description: {en: "Europe's highest station, at 3,454 m", ko: "해발 3,454m, 유럽에서 가장 높은 역"}
  - id: harder-kulm
    name: Harder Kulm
    nameKo: 하더 쿨름
    kind: viewpoint
    lat: 46.69727
    lng: 7.85166
    visitMinutes: 120
    description: {en: "Both lakes from one deck; shut in winter", ko: "두 호수가 한눈에, 겨울엔 쉬어요"}
  - id: hohematte
    name: Höhematte
    nameKo: 회에마테 공원
    kind: park
    lat: 46.6858
    lng: 7.8593
    visitMinutes: 45
    description: {en: "The meadow where paragliders land", ko: "패러글라이더가 내려앉는 잔디밭"}
  - id: lake-brienz
    name: Lake Brienz
    nameKo: 브리엔츠 호수
    localName: Brienzersee
    kind: nature
    lat: 46.71667
    lng: 7.95
    visitMinutes: 150
    description: {en: "Turquoise cruises from Interlaken Ost", ko: "동역에서 떠나는 에메랄드빛 유람선"}
  - id: lake-thun
    name: Lake Thun
    nameKo: 툰 호수
    localName: Thunersee
    kind: nature
    lat: 46.68333
    lng: 7.71667
    visitMinutes: 150
    description: {en: "Castle-hopping boats from Interlaken West", ko: "서역에서 떠나는 고성 유람선"}
  - id: iseltwald
    name: Iseltwald
    nameKo: 이젤트발트
    kind: district
    lat: 46.7132
    lng: 7.96583
    visitMinutes: 120
    description: {en: "The piano jetty of Crash Landing on You", ko: "사랑의 불시착의 피아노 선착장"}
  - id: schynige-platte
    name: Schynige Platte
    nameKo: 쉬니게 플라테
    kind: ride
    lat: 46.65611
    lng: 7.90694
    visitMinutes: 300
    isExcursion: true
    description: {en: "A vintage train to wildflowers, summer only", ko: "여름에만 오르는 야생화 전망대"}
  - id: grindelwald-first
    name: Grindelwald First
    nameKo: 피르스트
    kind: ride
    lat: 46.6608
    lng: 8.05469
    visitMinutes: 300
    isExcursion: true
    description: {en: "Cliff walk, zip line and mountain carts", ko: "절벽 길과 집라인, 마운틴 카트"}
  - id: st-beatus-caves
    name: St Beatus Caves
    nameKo: 성 베아투스 동굴
    localName: St. Beatus-Höhlen
    kind: nature
    lat: 46.68465
    lng: 7.7823
    visitMinutes: 120
    description: {en: "Waterfalls pour from a cave above the lake", ko: "호수 위 절벽의 동굴과 폭포"}
  - id: niederhorn
    name: Niederhorn
    nameKo: 니더호른
    kind: viewpoint
    lat: 46.71083
    lng: 7.77333
    visitMinutes: 240
    isExcursion: true
    description: {en: "Ibex, and the three peaks across the lake", ko: "산양이 사는 툰 호수 위 전망대"}
  - id: interlaken-castle
    name: Interlaken Castle
    nameKo: 인터라켄성
    localName: Schloss Interlaken
    kind: landmark
    lat: 46.68725
    lng: 7.86373
    visitMinutes: 30
    description: {en: "A former monastery with a quiet cloister", ko: "조용한 회랑이 남은 옛 수도원"}
  - id: unspunnen-castle
    name: Unspunnen Castle
    nameKo: 운슈푸넨 성터
    localName: Ruine Unspunnen
    kind: ruins
    lat: 46.66868
    lng: 7.85729
    visitMinutes: 45
    description: {en: "A free ruin on an easy meadow walk", ko: "초원 길로 걸어가는 작은 성터"}
  - id: schuh
    name: Schuh
    nameKo: 슈
    kind: cafe
    lat: 46.68577
    lng: 7.85654
    visitMinutes: 45
    description: {en: "Cakes and fondue facing the Jungfrau", ko: "융프라우를 보며 먹는 케이크와 퐁뒤"}
  - id: harder-kulm-restaurant
    name: Harder Kulm Restaurant
    nameKo: 하더 쿨름 레스토랑
    kind: restaurant
    lat: 46.69753
    lng: 7.85191
    visitMinutes: 75
    description: {en: "Sunset dinner in a turreted pavilion", ko: "산 위에서 노을 보며 먹는 저녁"}
  - id: ox
    name: OX
    nameKo: 옥스
    kind: restaurant
    lat: 46.68562
    lng: 7.85393
    visitMinutes: 75
    description: {en: "Steaks and ribs on the market square", ko: "광장 앞 스테이크와 립"}
  - id: hoheweg
    name: Höheweg
    nameKo: 회에 거리
    kind: shoppingStreet
    lat: 46.6866
    lng: 7.8575
    visitMinutes: 60
    description: {en: "Watches and knives between the two stations", ko: "두 역을 잇는 시계·기념품 거리"}
  - id: confiserie-rieder
    name: Confiserie Rieder
    nameKo: 리더 제과점
    kind: store
    lat: 46.68537
    lng: 7.85407
    visitMinutes: 15
    description: {en: "Handmade pralines from a local shop", ko: "동네 제과점의 수제 초콜릿"}
