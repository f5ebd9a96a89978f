id: avignon
name: Avignon
nameKo: 아비뇽
localName: Avignon
country: FR
area: western
lat: 43.9493
lng: 4.8055
timezone: Europe/Paris
rank: 60
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 9]
suits: [solo, couple, family]
tastes: [history, art, villages]
scene: castle
palette: golden
description:
  en: Popes left a fortress palace and the Rhône left half a bridge. Lavender country begins outside the walls.
  ko: 거대한 교황청과 끊어진 다리가 남은 성곽 도시예요. 여름에는 라벤더 투어의 거점이 돼요.
activities:
  - {en: Popes' Palace, ko: 교황청}
  - {en: Pont d'Avignon, ko: 생베네제 다리}
  - {en: Lavender tour, ko: 라벤더 투어}
nearby:
  - {name: Arles, nameKo: 아를, lat: 43.6768, lng: 4.628, travelMinutes: 20}
  - {name: Gordes, nameKo: 고르드, lat: 43.9113, lng: 5.2002, travelMinutes: 55}
  - {name: Pont du Gard, nameKo: 퐁뒤가르, lat: 43.9473, lng: 4.5355, travelMinutes: 45}
passInfo:
  mainStation: Avignon TGV
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
places:
  - id: palais-des-papes
    name: Palais des Papes
    nameKo: 아비뇽 교황청
    kind: palace
    lat: 43.9508
    lng: 4.8075
    visitMinutes: 120
    description: {en: "The largest Gothic palace in Europe", ko: "유럽 최대의 고딕 궁전"}
  - id: pont-saint-benezet
    name: Pont Saint-Bénézet
    nameKo: 생베네제 다리
    kind: landmark
    lat: 43.95389
    lng: 4.805
    visitMinutes: 40
    description: {en: "The bridge of the song stops mid-river", ko: "강 한가운데서 끊어진 노래 속 다리"}
  - id: rocher-des-doms
    name: Rocher des Doms
    nameKo: 로셰 데 돔
    kind: viewpoint
    lat: 43.9528
    lng: 4.80772
    visitMinutes: 40
    description: {en: "A garden above the bridge and the Rhône", ko: "다리와 론강이 보이는 언덕 정원"}
  - id: avignon-cathedral
    name: Avignon Cathedral
    nameKo: 아비뇽 대성당
    kind: church
    lat: 43.95167
    lng: 4.8075
    visitMinutes: 20
    description: {en: "A gilded Virgin tops the tower", ko: "황금 성모상이 선 성당"}
  - id: musee-du-petit-palais
    name: Musée du Petit Palais
    nameKo: 프티 팔레 미술관
    kind: gallery
    lat: 43.95264
    lng: 4.80639
    visitMinutes: 60
    closedOn: [tue]
    description: {en: "Botticelli and early Italian painting", ko: "보티첼리와 초기 이탈리아 회화"}
  - id: musee-angladon
    name: Musée Angladon
    nameKo: 앙글라동 미술관
    kind: gallery
    lat: 43.946
    lng: 4.80697
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "A Van Gogh among a couturier's treasures", ko: "고흐의 그림이 있는 작은 미술관"}
  - id: fort-saint-andre
    name: Fort Saint-André
    nameKo: 생탕드레 요새
    kind: castle
    lat: 43.96657
    lng: 4.80144
    visitMinutes: 60
    description: {en: "Looks back at Avignon from across the river", ko: "강 건너에서 보는 아비뇽"}
  - id: pont-du-gard
    name: Pont du Gard
    nameKo: 퐁뒤가르
    kind: ruins
    lat: 43.9473
    lng: 4.5355
    visitMinutes: 210
    isExcursion: true
    description: {en: "A three-tiered Roman aqueduct", ko: "3층 아치의 로마 수도교"}
  - id: roman-theatre-of-orange
    name: Roman Theatre of Orange
    nameKo: 오랑주 고대 극장
    kind: ruins
    lat: 44.13575
    lng: 4.80889
    visitMinutes: 180
    isExcursion: true
    description: {en: "Its stage wall still stands 37 m high", ko: "37m 무대 벽이 남은 로마 극장"}
  - id: la-fourchette
    name: La Fourchette
    kind: restaurant
    lat: 43.95026
    lng: 4.80487
    visitMinutes: 75
    description: {en: "A family bistro of Provençal classics", ko: "프로방스 전통 요리의 비스트로"}
  - id: lagape
    name: L'Agape
    kind: restaurant
    lat: 43.94456
    lng: 4.80781
    visitMinutes: 75
    description: {en: "Good-value menus on a shady square", ko: "그늘진 광장의 알찬 코스 요리"}
  - id: les-halles
    name: Les Halles
    nameKo: 레 알 시장
    kind: market
    lat: 43.9482
    lng: 4.81025
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Olives and herbs behind a wall of plants", ko: "식물 벽 뒤의 아침 시장"}
