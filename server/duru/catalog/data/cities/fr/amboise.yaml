id: amboise
name: Amboise
nameKo: 앙부아즈
localName: Amboise
aliases: [앙보아즈]
country: FR
area: western
lat: 47.4125
lng: 0.984
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 9]
suits: [couple, family]
tastes: [history, romance, art]
scene: castle
palette: sunset
description:
  en: A royal terrace overlooks the Loire. Leonardo da Vinci spent his last years just up the street.
  ko: 루아르강을 굽어보는 왕의 성이 있어요. 레오나르도 다빈치가 말년을 보낸 마을이에요.
activities:
  - {en: Royal château, ko: 앙부아즈성}
  - {en: Leonardo's house, ko: 클로 뤼세}
  - {en: Chenonceau, ko: 슈농소성}
nearby:
  - {name: Chenonceau, nameKo: 슈농소성, lat: 47.3249, lng: 1.0703, travelMinutes: 20}
  - {name: Chaumont-sur-Loire, nameKo: 쇼몽성, lat: 47.4811, lng: 1.1893, travelMinutes: 20}
passInfo:
  mainStation: Amboise
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The TER trains that call here need no reservation.
    ko: 이 역에 서는 TER 열차는 예약 없이 타요.
places:
  - id: chateau-damboise
    name: Château d'Amboise
    nameKo: 앙부아즈성
    kind: castle
    lat: 47.41372
    lng: 0.986
    visitMinutes: 90
    description: {en: "Leonardo is buried in the chapel", ko: "다빈치가 잠든 예배당이 있는 성"}
  - id: clos-luce
    name: Clos Lucé
    nameKo: 클로 뤼세
    kind: museum
    lat: 47.41024
    lng: 0.99204
    visitMinutes: 120
    description: {en: "His last home, with his machines in the park", ko: "다빈치의 마지막 집과 발명품"}
  - id: chateau-de-chenonceau
    name: Château de Chenonceau
    nameKo: 슈농소성
    kind: castle
    lat: 47.325
    lng: 1.0706
    visitMinutes: 210
    isExcursion: true
    description: {en: "A gallery of arches across the Cher", ko: "셰르강 위에 놓인 귀부인의 성"}
  - id: chateau-gaillard
    name: Château Gaillard
    nameKo: 가야르성
    kind: castle
    lat: 47.41043
    lng: 0.99934
    visitMinutes: 60
    description: {en: "France's first orange trees grew here", ko: "프랑스 첫 오렌지 정원"}
  - id: les-arpents
    name: Les Arpents
    kind: restaurant
    lat: 47.4121
    lng: 0.98397
    visitMinutes: 75
    description: {en: "A modern bistro below the château", ko: "성 아래의 모던 비스트로"}
  - id: bigot
    name: Bigot
    nameKo: 비고
    kind: store
    lat: 47.4127
    lng: 0.9851
    visitMinutes: 20
    description: {en: "Chocolates below the castle since 1913", ko: "1913년부터 이어온 초콜릿 가게"}
