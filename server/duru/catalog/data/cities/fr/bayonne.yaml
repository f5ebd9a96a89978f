id: bayonne
name: Bayonne
nameKo: 바욘
localName: Bayonne
aliases: [Baiona]
country: FR
area: western
lat: 43.4915
lng: -1.4755
timezone: Europe/Paris
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [food, history]
scene: river-city
palette: spring
description:
  en: Tall houses with red and green shutters line the Nive. Ham and drinking chocolate are the town's pride.
  ko: 빨강과 초록 덧창이 강을 따라 늘어선 바스크의 도시예요. 생햄과 초콜릿이 자랑이에요.
activities:
  - {en: Chocolate houses, ko: 초콜릿 가게}
  - {en: Cathedral cloister, ko: 대성당 회랑}
  - {en: Bayonne ham, ko: 바욘 햄}
nearby:
  - {name: Biarritz, nameKo: 비아리츠, lat: 43.4832, lng: -1.5586, travelMinutes: 20}
  - {name: Saint-Jean-Pied-de-Port, nameKo: 생장피에드포르, lat: 43.1633, lng: -1.236, travelMinutes: 62}
passInfo:
  mainStation: Bayonne
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
connections:
  - id: paris-biarritz-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {paris: 0, bordeaux: 126, bayonne: 238, biarritz: 250}
    fareEur: 85
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: bordeaux-biarritz-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {bordeaux: 0, bayonne: 110, biarritz: 122}
    fareEur: 36
    isPassCovered: true
    isApproximate: true
  - id: bayonne-saint-jean-pied-de-port-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {bayonne: 0, saint-jean-pied-de-port: 62}
    fareEur: 11
    isPassCovered: true
    isApproximate: true
  - id: toulouse-bayonne-intercites
    mode: train
    operatorId: sncf
    service: Intercités
    calls: {toulouse: 0, lourdes: 120, bayonne: 225}
    fareEur: 40
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
places:
  - id: bayonne-cathedral
    name: Bayonne Cathedral
    nameKo: 바욘 대성당
    kind: church
    lat: 43.49056
    lng: -1.47722
    visitMinutes: 40
    description: {en: "Twin spires and a large Gothic cloister", ko: "쌍둥이 첨탑과 넓은 회랑"}
  - id: basque-museum
    name: Basque Museum
    nameKo: 바스크 박물관
    kind: museum
    lat: 43.492
    lng: -1.47378
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Pelota, farm life and dances", ko: "바스크 사람들의 삶과 놀이"}
  - id: musee-bonnat-helleu
    name: Musée Bonnat-Helleu
    nameKo: 보나 엘뢰 미술관
    kind: gallery
    lat: 43.4922
    lng: -1.4722
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "Goya, Ingres and master drawings", ko: "고야와 앵그르, 거장의 소묘"}
  - id: chateau-vieux
    name: Château-Vieux
    nameKo: 샤토 비외
    kind: castle
    lat: 43.4919
    lng: -1.4779
    visitMinutes: 15
    description: {en: "Round towers, seen from outside only", ko: "밖에서만 보는 둥근 탑의 성"}
  - id: chez-txotx
    name: Chez Txotx
    kind: restaurant
    lat: 43.48946
    lng: -1.47505
    visitMinutes: 75
    description: {en: "Basque cider-house food on the quay", ko: "강변의 바스크 시드르 식당"}
  - id: pierre-ibaialde
    name: Pierre Ibaialde
    nameKo: 피에르 이바이알드
    kind: store
    lat: 43.48948
    lng: -1.47216
    visitMinutes: 20
    description: {en: "A ham curer who shows you the drying room", ko: "건조실을 보여 주는 생햄 공방"}
