id: cesky-krumlov
name: Český Krumlov
nameKo: 체스키크룸로프
localName: Český Krumlov
aliases: [체스키 크룸로프, 체스키크롬로프, 체스키]
country: CZ
area: central
lat: 48.8109
lng: 14.3152
timezone: Europe/Prague
rank: 33
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family, friends]
tastes: [villages, history, romance]
scene: castle
palette: autumn
description:
  en: The Vltava loops around a small medieval town. Climb the painted castle tower for the whole view.
  ko: 블타바강이 작은 중세 마을을 휘감아 돌아요. 알록달록한 성탑에 오르면 한눈에 보여요.
activities:
  - {en: Castle tower, ko: 성탑 전망}
  - {en: Cloak Bridge, ko: 망토 다리}
  - {en: River rafting, ko: 블타바 래프팅}
nearby:
  - {name: České Budějovice, nameKo: 체스케부데요비체, lat: 48.9745, lng: 14.4743, travelMinutes: 30}
  - {name: Hluboká Castle, nameKo: 흘루보카성, lat: 49.0508, lng: 14.4419, travelMinutes: 70}
passInfo:
  mainStation: Český Krumlov
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reservations are optional on České dráhy trains to Prague.
    ko: 프라하행 체코 철도 열차는 좌석 예약이 선택이에요.
places:
  - id: cesky-krumlov-castle
    name: Český Krumlov Castle
    nameKo: 체스키크룸로프성
    kind: castle
    lat: 48.8125
    lng: 14.31528
    visitMinutes: 120
    description: {en: "Five courtyards and a painted tower to climb", ko: "다섯 개의 안뜰과 알록달록한 탑"}
  - id: cloak-bridge
    name: Cloak Bridge
    nameKo: 망토 다리
    kind: viewpoint
    lat: 48.81266
    lng: 14.31305
    visitMinutes: 20
    description: {en: "Tiers of arches with the classic town view", ko: "마을이 한눈에 보이는 아치 다리"}
  - id: svornosti-square
    name: Svornosti Square
    nameKo: 스보르노스티 광장
    kind: square
    lat: 48.81048
    lng: 14.31492
    visitMinutes: 20
    description: {en: "Pastel fronts around a plague column", ko: "페스트 기념탑이 선 마을 광장"}
  - id: st-vitus-church
    name: St Vitus Church
    nameKo: 성 비투스 성당
    kind: church
    lat: 48.81
    lng: 14.31611
    visitMinutes: 20
    description: {en: "The Gothic spire that answers the castle", ko: "성탑과 마주 보는 고딕 첨탑"}
  - id: egon-schiele-art-centrum
    name: Egon Schiele Art Centrum
    nameKo: 에곤 실레 아트 센터
    kind: gallery
    lat: 48.81068
    lng: 14.3132
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Drawings from his stay in his mother's town", ko: "어머니의 고향에 머문 실레의 흔적"}
  - id: castle-garden
    name: Castle Garden
    nameKo: 성 정원
    kind: park
    lat: 48.81056
    lng: 14.30778
    visitMinutes: 45
    description: {en: "Baroque hedges and a pond; shut in winter", ko: "바로크 정원과 연못, 겨울엔 닫아요"}
  - id: baroque-theatre
    name: Baroque Theatre
    nameKo: 바로크 극장
    kind: theatre
    lat: 48.81256
    lng: 14.31246
    visitMinutes: 45
    bookAhead: true
    description: {en: "Original stage machinery, seen by tour", ko: "18세기 무대 장치가 그대로 남은 극장"}
  - id: barbers-bridge
    name: Barber's Bridge
    nameKo: 이발사의 다리
    kind: landmark
    lat: 48.81184
    lng: 14.31568
    visitMinutes: 10
    description: {en: "A wooden bridge right under the tower", ko: "성탑 바로 아래의 나무다리"}
  - id: fotoatelier-seidel
    name: Fotoatelier Seidel
    nameKo: 자이델 사진관
    kind: museum
    lat: 48.80832
    lng: 14.3164
    visitMinutes: 45
    description: {en: "A 1905 photo studio, left as it was", ko: "1905년 모습 그대로인 사진관"}
  - id: minorite-monastery
    name: Minorite Monastery
    nameKo: 미노리트 수도원
    kind: museum
    lat: 48.81287
    lng: 14.31869
    visitMinutes: 60
    description: {en: "Quiet cloisters with craft workshops", ko: "공예 체험을 하는 조용한 수도원"}
  - id: krcma-satlava
    name: Krčma Šatlava
    nameKo: 크르치마 샤틀라바
    kind: restaurant
    lat: 48.81073
    lng: 14.31601
    visitMinutes: 75
    bookAhead: true
    description: {en: "Meat grilled on an open fire in the old jail", ko: "옛 감옥에서 장작불에 굽는 고기"}
  - id: u-dwau-maryi
    name: U Dwau Maryí
    nameKo: 우 드바우 마리
    kind: restaurant
    lat: 48.81147
    lng: 14.31572
    visitMinutes: 75
    description: {en: "Old Bohemian platters on the riverbank", ko: "강가에서 먹는 옛 보헤미아 음식"}
  - id: na-louzi
    name: Na Louži
    nameKo: 나 로우지
    kind: restaurant
    lat: 48.81023
    lng: 14.31411
    visitMinutes: 75
    description: {en: "A 1930s pub with Czech staples", ko: "1930년대 그대로인 체코 선술집"}
  - id: latran
    name: Latrán
    nameKo: 라트란 거리
    kind: shoppingStreet
    lat: 48.8133
    lng: 14.3181
    visitMinutes: 40
    description: {en: "Gingerbread, pencils and wooden toys", ko: "진저브레드와 나무 장난감 가게"}
