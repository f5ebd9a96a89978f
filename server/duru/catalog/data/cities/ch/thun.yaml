id: thun
name: Thun
nameKo: 툰
localName: Thun
country: CH
area: alps
lat: 46.759
lng: 7.629
timezone: Europe/Zurich
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, nature]
scene: castle
palette: noon
description:
  en: A white castle stands where the Aare leaves the lake. Surfers ride the wave below its wooden sluices.
  ko: 아레강이 호수를 떠나는 자리에 하얀 성이 서 있어요. 목조 수문 아래에선 서핑을 해요.
activities:
  - {en: Thun Castle, ko: 툰성}
  - {en: Schadau Park, ko: 샤다우 공원}
  - {en: Lake cruise, ko: 툰 호수 유람선}
nearby:
  - {name: Spiez, nameKo: 슈피츠, lat: 46.6884, lng: 7.6822, travelMinutes: 10}
  - {name: Bern, nameKo: 베른, lat: 46.948, lng: 7.4474, travelMinutes: 20}
passInfo:
  mainStation: Thun
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Domestic trains need no reservation; EuroCity trains into Italy do.
    ko: 국내선은 예약 없이 타고 이탈리아행 유로시티는 예약이 필요해요.
  benefits:
    en: Both passes cover the boats on Lake Thun and Lake Brienz.
    ko: 두 패스 모두 툰 호수와 브리엔츠 호수 유람선을 탈 수 있어요.
connections:
  - id: zurich-spiez-train
    mode: train
    operatorId: sbb
    service: IC 8
    calls: {zurich: 0, bern: 56, thun: 82, spiez: 93}
    fareEur: 74
    isPassCovered: true
    isApproximate: true
  - id: bern-interlaken-train
    mode: train
    operatorId: sbb
    service: IC
    calls: {bern: 0, thun: 19, spiez: 30, interlaken: 52}
    fareEur: 34
    isPassCovered: true
    isApproximate: true
  - id: thun-zermatt-train
    mode: train
    operatorId: sbb
    service: IC 8
    calls: {thun: 0, spiez: 10, zermatt: 112}
    fareEur: 92
    isPassCovered: true
    changeAt: [Visp]
    isApproximate: true
  - id: basel-milan-train-via-thun
    mode: train
    operatorId: sbb
    service: EC
    calls: {basel: 0, bern: 62, thun: 82, spiez: 93, milan: 255}
    fareEur: 104
    isPassCovered: true
    reservationEur: 13
    isApproximate: true
places:
  - id: thun-castle
    name: Thun Castle
    nameKo: 툰성
    kind: castle
    lat: 46.76
    lng: 7.63
    visitMinutes: 75
    description: {en: "Four turrets with lake and Alpine views", ko: "호수와 알프스가 보이는 네 개의 탑"}
  - id: schadau-castle
    name: Schadau Castle
    nameKo: 샤다우성
    kind: park
    lat: 46.74611
    lng: 7.63722
    visitMinutes: 60
    description: {en: "A lakeside park facing the Jungfrau", ko: "융프라우가 보이는 호숫가 정원"}
  - id: oberhofen-castle
    name: Oberhofen Castle
    nameKo: 오버호펜성
    kind: castle
    lat: 46.72972
    lng: 7.66861
    visitMinutes: 90
    description: {en: "A turret stands in the lake itself", ko: "탑이 호수에 잠긴 그림 같은 성"}
  - id: thun-panorama
    name: Thun Panorama
    nameKo: 툰 파노라마
    kind: gallery
    lat: 46.74576
    lng: 7.63591
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "The town in 1814, painted in the round", ko: "1814년 마을을 그린 원형 그림"}
  - id: muhleplatz
    name: Mühleplatz
    nameKo: 뮐레 광장
    kind: foodStreet
    lat: 46.7585
    lng: 7.6287
    visitMinutes: 60
    description: {en: "Café terraces beside the rushing Aare", ko: "아레강 물가의 노천카페 광장"}
  - id: thun-weekly-market
    name: Thun Weekly Market
    nameKo: 툰 주간 시장
    kind: market
    lat: 46.75795
    lng: 7.6281
    visitMinutes: 30
    description: {en: "Stalls on the Bälliz river island", ko: "강 가운데 섬 거리의 장터"}
