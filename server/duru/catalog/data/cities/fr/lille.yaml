id: lille
name: Lille
nameKo: 릴
localName: Lille
country: FR
area: western
lat: 50.637
lng: 3.0635
timezone: Europe/Paris
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, friends]
tastes: [art, food, shopping]
scene: old-town
palette: dusk
description:
  en: Flemish gables and beer halls give it a Belgian accent. Paris, London and Brussels are all close.
  ko: 플랑드르풍 건물과 맥주가 반기는 북부 도시예요. 파리와 런던, 브뤼셀을 잇는 길목이에요.
activities:
  - {en: Vieux-Lille, ko: 릴 구시가}
  - {en: Fine Arts Palace, ko: 릴 미술관}
  - {en: Méert waffles, ko: 메르 와플}
nearby:
  - {name: Roubaix, nameKo: 루베, lat: 50.6942, lng: 3.1746, travelMinutes: 20}
  - {name: Lens, nameKo: 랑스, lat: 50.433, lng: 2.8279, travelMinutes: 40}
passInfo:
  mainStation: Lille-Europe
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV, Lyria and Eurostar need a seat reservation; TER trains do not.
    ko: TGV, 리리아, 유로스타는 좌석 예약이 필요하고 TER은 예약 없이 타요.
connections:
  - id: paris-lille-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {paris: 0, lille: 62}
    fareEur: 45
    isPassCovered: true
    reservationEur: 10
  - id: london-brussels-train
    mode: train
    operatorId: eurostar
    calls: {london: 0, lille: 83, brussels: 118}
    fareEur: 90
    isPassCovered: true
    reservationEur: 30
  - id: lille-lyon-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {lille: 0, lyon: 180}
    fareEur: 90
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: lille-ghent-intercity
    mode: train
    operatorId: sncb
    service: InterCity
    calls: {lille: 0, ghent: 78}
    fareEur: 21
    isPassCovered: true
    changeAt: [Kortrijk]
    isApproximate: true
  - id: lille-bruges-intercity
    mode: train
    operatorId: sncb
    service: InterCity
    calls: {lille: 0, bruges: 90}
    fareEur: 20
    isPassCovered: true
    changeAt: [Kortrijk]
    isApproximate: true
places:
  - id: grand-place
    name: Grand Place
    nameKo: 그랑플라스
    kind: square
    lat: 50.63694
    lng: 3.06333
    visitMinutes: 30
    description: {en: "Flemish gables around the Goddess column", ko: "여신상을 둘러싼 플랑드르풍 광장"}
  - id: vieille-bourse
    name: Vieille Bourse
    nameKo: 옛 증권 거래소
    kind: landmark
    lat: 50.637
    lng: 3.06427
    visitMinutes: 30
    description: {en: "Book stalls and chess in the courtyard", ko: "안뜰의 헌책 장터와 체스판"}
  - id: palais-des-beaux-arts
    name: Palais des Beaux-Arts
    nameKo: 릴 미술관
    kind: gallery
    lat: 50.63092
    lng: 3.06117
    visitMinutes: 120
    closedOn: [tue]
    description: {en: "Rubens, Goya and relief maps of forts", ko: "루벤스와 고야의 대작"}
  - id: hospice-comtesse
    name: Hospice Comtesse
    nameKo: 콩테스 구빈원
    kind: museum
    lat: 50.64111
    lng: 3.06317
    visitMinutes: 60
    closedOn: [tue]
    description: {en: "Delft-tiled rooms in the old town", ko: "푸른 타일로 꾸민 옛 병원"}
  - id: belfry-of-lille
    name: Belfry of Lille
    nameKo: 릴 종탑
    kind: viewpoint
    lat: 50.63049
    lng: 3.06982
    visitMinutes: 45
    bookAhead: true
    description: {en: "104 m above the town hall", ko: "시청의 104m 종탑"}
  - id: citadel-of-lille
    name: Citadel of Lille
    nameKo: 릴 성채
    kind: park
    lat: 50.64111
    lng: 3.04444
    visitMinutes: 60
    description: {en: "A wooded walk around Vauban's star", ko: "별 모양 요새를 도는 숲길"}
  - id: meert
    name: Méert
    nameKo: 메르
    kind: dessert
    lat: 50.6378
    lng: 3.0614
    visitMinutes: 30
    description: {en: "Thin vanilla waffles since 1849", ko: "1849년부터 만든 바닐라 와플"}
  - id: furet-du-nord
    name: Furet du Nord
    nameKo: 퓌레 뒤 노르
    kind: store
    lat: 50.633
    lng: 3.05
    visitMinutes: 30
    description: {en: "A huge bookshop on the main square", ko: "광장의 대형 서점"}
