id: stein-am-rhein
name: Stein am Rhein
nameKo: 슈타인암라인
localName: Stein am Rhein
aliases: [슈타인 암 라인]
country: CH
area: alps
lat: 47.6594
lng: 8.8597
timezone: Europe/Zurich
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [villages, history]
scene: old-town
palette: golden
description:
  en: Frescoes cover nearly every house on the town hall square. A small castle looks down over the vines and river.
  ko: 시청 광장의 집들이 온통 프레스코화로 덮여 있어요. 언덕 위 성에서 라인강이 내려다보여요.
activities:
  - {en: Painted square, ko: 벽화 광장}
  - {en: Hohenklingen Castle, ko: 호엔클링엔성}
nearby:
  - {name: Schaffhausen, nameKo: 샤프하우젠, lat: 47.6967, lng: 8.6349, travelMinutes: 25}
  - {name: Konstanz, nameKo: 콘스탄츠, lat: 47.6603, lng: 9.1758, travelMinutes: 40}
passInfo:
  mainStation: Stein am Rhein
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: schaffhausen-stein-am-rhein-train
    mode: train
    operatorId: thurbo
    service: S1
    calls: {schaffhausen: 0, stein-am-rhein: 25}
    fareEur: 10
    isPassCovered: true
    isApproximate: true
  - id: stein-am-rhein-konstanz-train
    mode: train
    operatorId: thurbo
    service: S1
    calls: {stein-am-rhein: 0, konstanz: 40}
    fareEur: 14
    isPassCovered: true
    changeAt: [Kreuzlingen]
    isApproximate: true
  - id: zurich-stein-am-rhein-train
    mode: train
    operatorId: sbb
    service: S-Bahn
    calls: {zurich: 0, stein-am-rhein: 65}
    fareEur: 28
    isPassCovered: true
    changeAt: [Winterthur]
    isApproximate: true
places:
  - id: rathausplatz
    name: Rathausplatz
    nameKo: 시청 광장
    kind: square
    lat: 47.65988
    lng: 8.85898
    visitMinutes: 45
    description: {en: "Stories painted on every facade", ko: "집마다 이야기가 그려진 광장"}
  - id: hohenklingen-castle
    name: Hohenklingen Castle
    nameKo: 호엔클링엔성
    kind: castle
    lat: 47.66667
    lng: 8.85833
    visitMinutes: 90
    description: {en: "A climb through vines to the river view", ko: "포도밭 위에서 강을 굽어보는 성"}
  - id: st-georges-abbey
    name: St George's Abbey
    nameKo: 성 게오르크 수도원
    localName: Kloster St. Georgen
    kind: museum
    lat: 47.66
    lng: 8.86
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Renaissance murals in the abbot's hall", ko: "르네상스 벽화가 남은 수도원"}
  - id: werd-island
    name: Werd Island
    nameKo: 베르트섬
    kind: church
    lat: 47.6556
    lng: 8.86667
    visitMinutes: 30
    description: {en: "A footbridge to a Franciscan chapel", ko: "나무다리로 건너는 수도사의 섬"}
