id: sintra
name: Sintra
nameKo: 신트라
localName: Sintra
country: PT
area: southern
lat: 38.7972
lng: -9.3904
timezone: Europe/Lisbon
rank: 66
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [romance, history, nature]
scene: castle
palette: spring
description:
  en: Fanciful palaces hide in misty, wooded hills. Europe's western cliff edge is a bus ride away.
  ko: 숲속 언덕마다 동화 같은 궁전이 숨어 있어요. 유럽 대륙의 서쪽 끝 호카곶도 가까워요.
activities:
  - {en: Pena Palace, ko: 페나 궁전}
  - {en: Regaleira, ko: 헤갈레이라 별장}
  - {en: Cabo da Roca, ko: 호카곶}
nearby:
  - {name: Cabo da Roca, nameKo: 호카곶, lat: 38.7804, lng: -9.4989, travelMinutes: 40}
  - {name: Cascais, nameKo: 카스카이스, lat: 38.697, lng: -9.421, travelMinutes: 40}
passInfo:
  mainStation: Sintra
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: CP's urban trains from Lisbon need no reservation.
    ko: 리스본에서 오는 CP 근교 열차는 예약 없이 타요.
places:
  - id: pena-palace
    name: Pena Palace
    nameKo: 페나 궁전
    kind: palace
    lat: 38.78778
    lng: -9.39056
    visitMinutes: 150
    bookAhead: true
    description: {en: "Red and yellow towers; entry times are strict", ko: "노랑 빨강의 궁전, 입장 시간 엄수"}
  - id: quinta-da-regaleira
    name: Quinta da Regaleira
    nameKo: 헤갈레이라 별장
    kind: palace
    lat: 38.79635
    lng: -9.39603
    visitMinutes: 120
    bookAhead: true
    description: {en: "Descend the spiral well into tunnels", ko: "나선 우물에서 동굴로 이어져요"}
  - id: cabo-da-roca
    name: Cabo da Roca
    nameKo: 호카곶
    kind: viewpoint
    lat: 38.78193
    lng: -9.4973
    visitMinutes: 50
    description: {en: "The western tip of mainland Europe", ko: "유럽 대륙의 서쪽 끝"}
  - id: moorish-castle
    name: Moorish Castle
    nameKo: 무어인의 성
    kind: castle
    lat: 38.79254
    lng: -9.3896
    visitMinutes: 75
    description: {en: "Ramparts snaking along the ridge", ko: "능선을 따라 걷는 성벽"}
  - id: sintra-national-palace
    name: Sintra National Palace
    nameKo: 신트라 왕궁
    kind: palace
    lat: 38.79778
    lng: -9.39083
    visitMinutes: 60
    description: {en: "Twin chimneys and rooms of old tiles", ko: "쌍둥이 굴뚝과 타일의 방"}
  - id: monserrate-palace
    name: Monserrate Palace
    nameKo: 몬세라트 궁전
    kind: palace
    lat: 38.79428
    lng: -9.42071
    visitMinutes: 90
    description: {en: "Lacework halls in an exotic garden", ko: "이국적인 정원 속 레이스 궁전"}
  - id: capuchos-convent
    name: Capuchos Convent
    nameKo: 카푸슈스 수도원
    kind: church
    lat: 38.7844
    lng: -9.43817
    visitMinutes: 60
    description: {en: "Cork-lined cells among boulders", ko: "코르크로 덮은 숲속 수도원"}
  - id: azenhas-do-mar
    name: Azenhas do Mar
    nameKo: 아제냐스 두 마르
    kind: viewpoint
    lat: 38.8406
    lng: -9.4619
    visitMinutes: 50
    description: {en: "A white village above a tidal pool", ko: "바다 수영장 위 하얀 절벽 마을"}
  - id: seteais-palace
    name: Seteais Palace
    nameKo: 세테아이스 궁전
    kind: viewpoint
    lat: 38.7968
    lng: -9.39957
    visitMinutes: 20
    description: {en: "An arch that frames Pena on its peak", ko: "아치 너머로 페나 궁전이 보여요"}
  - id: casa-piriquita
    name: Casa Piriquita
    nameKo: 피리퀴타
    kind: bakery
    lat: 38.7965
    lng: -9.3905
    visitMinutes: 30
    description: {en: "Almond travesseiros, from a bakery of 1862", ko: "1862년부터 이어 온 빵집의 트라베세이루"}
  - id: rua-das-padarias
    name: Rua das Padarias
    nameKo: 파다리아스 거리
    kind: shoppingStreet
    lat: 38.7963
    lng: -9.3906
    visitMinutes: 45
    description: {en: "Cork, tiles and ginjinha in a steep lane", ko: "코르크와 타일, 진지냐를 파는 골목"}
