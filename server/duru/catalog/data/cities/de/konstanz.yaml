id: konstanz
name: Konstanz
nameKo: 콘스탄츠
localName: Konstanz
aliases: [Constance]
country: DE
area: central
lat: 47.6603
lng: 9.1758
timezone: Europe/Berlin
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [nature, history]
scene: harbour
palette: spring
description:
  en: A lively lakeside town whose streets run straight into Switzerland. Boats cross to the flower island of Mainau.
  ko: 걷다 보면 어느새 스위스로 넘어가는 호반 도시예요. 배를 타고 꽃의 섬 마이나우에 가요.
activities:
  - {en: Mainau Island, ko: 마이나우섬}
  - {en: Imperia statue, ko: 임페리아상}
  - {en: Lake cruise, ko: 호수 유람선}
nearby:
  - {name: Meersburg, nameKo: 메어스부르크, lat: 47.6942, lng: 9.2711, travelMinutes: 30}
  - {name: Stein am Rhein, nameKo: 슈타인암라인, lat: 47.6594, lng: 8.8597, travelMinutes: 40}
passInfo:
  mainStation: Konstanz
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: baden-baden-konstanz-train
    mode: train
    operatorId: db
    service: Schwarzwaldbahn
    calls: {baden-baden: 0, konstanz: 170}
    fareEur: 42
    isPassCovered: true
    isApproximate: true
  - id: stuttgart-konstanz-train
    mode: train
    operatorId: db
    service: IC
    calls: {stuttgart: 0, konstanz: 150}
    fareEur: 35
    isPassCovered: true
    changeAt: [Singen (Hohentwiel)]
    isApproximate: true
  - id: zurich-konstanz-train
    mode: train
    operatorId: sbb
    service: IR 75
    calls: {zurich: 0, konstanz: 76}
    fareEur: 36
    isPassCovered: true
    isApproximate: true
places:
  - id: mainau
    name: Mainau
    nameKo: 마이나우섬
    kind: park
    lat: 47.705
    lng: 9.19528
    visitMinutes: 210
    description: {en: "Tulips, dahlias and a butterfly house", ko: "사계절 꽃이 피는 호수의 섬"}
  - id: konstanz-minster
    name: Konstanz Minster
    nameKo: 콘스탄츠 대성당
    kind: church
    lat: 47.66333
    lng: 9.17639
    visitMinutes: 45
    description: {en: "Jan Hus was condemned here", ko: "얀 후스가 재판받은 성당"}
  - id: imperia
    name: Imperia
    nameKo: 임페리아상
    kind: landmark
    lat: 47.66075
    lng: 9.18111
    visitMinutes: 15
    description: {en: "A revolving courtesan holds pope and emperor", ko: "교황과 황제를 손에 든 회전 동상"}
  - id: reichenau-island
    name: Reichenau Island
    nameKo: 라이헤나우섬
    kind: church
    lat: 47.69306
    lng: 9.06306
    visitMinutes: 180
    isExcursion: true
    description: {en: "Three early churches among vegetable fields", ko: "천 년 된 세 교회가 있는 섬"}
  - id: lago
    name: Lago
    nameKo: 라고 쇼핑센터
    kind: departmentStore
    lat: 47.65765
    lng: 9.17632
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "The mall where the Swiss come to shop", ko: "스위스 사람들이 장 보러 오는 몰"}
