id: vicenza
name: Vicenza
nameKo: 비첸차
localName: Vicenza
country: IT
area: southern
lat: 45.547
lng: 11.5465
timezone: Europe/Rome
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [art, history]
scene: old-town
palette: sunrise
description:
  en: Palladio designed the palaces, the theatre and the villas outside town. Half the world has copied them.
  ko: 건축가 팔라디오의 작품이 거리마다 서 있어요. 착시 무대를 품은 올림피코 극장이 백미예요.
activities:
  - {en: Teatro Olimpico, ko: 올림피코 극장}
  - {en: La Rotonda, ko: 빌라 로톤다}
  - {en: Basilica terrace, ko: 바실리카 테라스}
nearby:
  - {name: Bassano del Grappa, nameKo: 바사노 델 그라파, lat: 45.7666, lng: 11.7274, travelMinutes: 60}
passInfo:
  mainStation: Vicenza
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
places:
  - id: teatro-olimpico
    name: Teatro Olimpico
    nameKo: 올림피코 극장
    kind: theatre
    lat: 45.55
    lng: 11.54917
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Painted streets recede behind the stage", ko: "끝없이 깊어 보이는 착시 무대"}
  - id: basilica-palladiana
    name: Basilica Palladiana
    nameKo: 바실리카 팔라디아나
    kind: landmark
    lat: 45.54694
    lng: 11.54639
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "White loggias under a copper roof", ko: "구리 지붕 아래 하얀 회랑"}
  - id: la-rotonda
    name: La Rotonda
    nameKo: 빌라 로톤다
    kind: palace
    lat: 45.53152
    lng: 11.56027
    visitMinutes: 60
    description: {en: "Four identical temple fronts", ko: "네 면이 똑같은 팔라디오의 별장"}
  - id: monte-berico
    name: Monte Berico
    nameKo: 몬테 베리코
    kind: viewpoint
    lat: 45.53509
    lng: 11.5455
    visitMinutes: 60
    description: {en: "An arcade climbs to the city view", ko: "회랑 길 끝의 시내 전망"}
  - id: palazzo-chiericati
    name: Palazzo Chiericati
    nameKo: 키에리카티 궁전
    kind: gallery
    lat: 45.54917
    lng: 11.54917
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "The civic gallery in a Palladio palace", ko: "팔라디오 궁전의 시립 미술관"}
  - id: pasticceria-soraru
    name: Pasticceria Sorarù
    kind: bakery
    lat: 45.54663
    lng: 11.54612
    visitMinutes: 20
    description: {en: "Old pastry shop beside the Basilica", ko: "바실리카 옆 오래된 제과점"}
  - id: righetti
    name: Righetti
    kind: restaurant
    lat: 45.54586
    lng: 11.54469
    visitMinutes: 50
    description: {en: "Self-service Veneto cooking", ko: "셀프서비스 베네토 가정식"}
  - id: corso-palladio
    name: Corso Palladio
    nameKo: 팔라디오 거리
    kind: shoppingStreet
    lat: 45.54777
    lng: 11.54539
    visitMinutes: 45
    description: {en: "Shops between Renaissance palaces", ko: "르네상스 저택 사이의 상점가"}
