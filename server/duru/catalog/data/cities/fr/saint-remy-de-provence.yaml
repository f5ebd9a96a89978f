id: saint-remy-de-provence
name: Saint-Rémy-de-Provence
nameKo: 생레미드프로방스
localName: Saint-Rémy-de-Provence
aliases: [생레미]
country: FR
area: western
lat: 43.7886
lng: 4.8314
timezone: Europe/Paris
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 9]
suits: [solo, couple]
tastes: [art, villages]
scene: vineyard
palette: night
description:
  en: Van Gogh painted The Starry Night at the asylum among these olives. Wednesday's market fills the town.
  ko: 고흐가 별이 빛나는 밤을 그린 요양원이 있어요. 수요일에는 온 마을에 장이 서요.
activities:
  - {en: Van Gogh's asylum, ko: 생폴 요양원}
  - {en: Carrières des Lumières, ko: 빛의 채석장}
nearby:
  - {name: Les Baux-de-Provence, nameKo: 레보드프로방스, lat: 43.7439, lng: 4.7953, travelMinutes: 15}
connections:
  - id: avignon-saint-remy-de-provence-bus
    mode: bus
    operatorId: zou
    calls: {avignon: 0, saint-remy-de-provence: 50}
    fareEur: 4
    isApproximate: true
  - id: arles-saint-remy-de-provence-bus
    mode: bus
    operatorId: zou
    calls: {arles: 0, saint-remy-de-provence: 50}
    fareEur: 3
    isApproximate: true
places:
  - id: saint-paul-de-mausole
    name: Saint-Paul-de-Mausole
    nameKo: 생폴 드 모졸 요양원
    kind: museum
    lat: 43.77667
    lng: 4.83516
    visitMinutes: 60
    description: {en: "Van Gogh's room and the field he saw from it", ko: "고흐의 병실과 창밖의 들판"}
  - id: glanum
    name: Glanum
    nameKo: 글라눔 유적
    kind: ruins
    lat: 43.77389
    lng: 4.8325
    visitMinutes: 75
    description: {en: "A Greek and Roman town around a spring", ko: "샘을 둘러싼 고대 도시"}
  - id: chateau-des-baux
    name: Château des Baux
    nameKo: 레보성
    kind: castle
    lat: 43.74444
    lng: 4.79694
    visitMinutes: 120
    description: {en: "A ruined citadel on a white spur", ko: "하얀 바위산 위의 성터"}
  - id: carrieres-des-lumieres
    name: Carrières des Lumières
    nameKo: 빛의 채석장
    kind: gallery
    lat: 43.7493
    lng: 4.7966
    visitMinutes: 75
    bookAhead: true
    description: {en: "Paintings projected across quarry walls", ko: "채석장 벽을 채우는 미디어 아트"}
  - id: bistrot-canto-cigalo
    name: Bistrot Canto Cigalo
    kind: restaurant
    lat: 43.78543
    lng: 4.84139
    visitMinutes: 75
    description: {en: "Mediterranean dishes under mulberry trees", ko: "뽕나무 그늘 아래 지중해 요리"}
  - id: wednesday-market
    name: Wednesday Market
    nameKo: 수요 시장
    kind: market
    lat: 43.7887
    lng: 4.8298
    visitMinutes: 60
    closedOn: [mon, tue, thu, fri, sat, sun]
    description: {en: "Linen, olives and soap through the old town", ko: "구시가를 채우는 리넨과 올리브"}
