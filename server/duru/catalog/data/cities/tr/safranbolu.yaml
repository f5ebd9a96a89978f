id: safranbolu
name: Safranbolu
nameKo: 사프란볼루
localName: Safranbolu
aliases: [샤프란볼루]
country: TR
area: southern
lat: 41.2447
lng: 32.6931
timezone: Europe/Istanbul
rank: 350
nights: {min: 1, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [villages, history]
scene: hill-town
palette: golden
description:
  en: Timbered Ottoman mansions fill a valley on the old caravan road. Sleep in one, and try the saffron lokum.
  ko: 옛 대상로 골짜기에 오스만 목조 저택이 가득해요. 고택에서 묵고 사프란 로쿰을 맛봐요.
activities:
  - {en: Ottoman houses, ko: 오스만 가옥}
  - {en: Hıdırlık Hill, ko: 흐드를륵 언덕}
nearby:
  - {name: Amasra, nameKo: 아마스라, lat: 41.7463, lng: 32.3863, travelMinutes: 110}
connections:
  - id: istanbul-safranbolu-bus
    mode: bus
    operatorId: metro-turizm
    calls: {istanbul: 0, safranbolu: 400}
    fareEur: 19
    isApproximate: true
places:
  - id: kaymakamlar-house
    name: Kaymakamlar House
    nameKo: 카이마캄라르 가옥
    kind: museum
    lat: 41.24413
    lng: 32.69423
    visitMinutes: 40
    description: {en: "Inside an Ottoman family home", ko: "오스만 가정집의 내부"}
  - id: koprulu-mehmet-pasha-mosque
    name: Köprülü Mehmet Pasha Mosque
    nameKo: 쾨프륄뤼 모스크
    kind: church
    lat: 41.24472
    lng: 32.69269
    visitMinutes: 15
    description: {en: "A sundial stands in its courtyard", ko: "안뜰에 해시계가 있는 사원"}
  - id: izzet-mehmet-pasha-mosque
    name: Izzet Mehmet Pasha Mosque
    nameKo: 이제트 파샤 모스크
    kind: church
    lat: 41.24833
    lng: 32.68594
    visitMinutes: 15
    description: {en: "Built over the coppersmiths' ravine", ko: "대장간 골목 위의 사원"}
  - id: old-mosque
    name: Old Mosque
    nameKo: 옛 모스크
    kind: church
    lat: 41.24333
    lng: 32.69125
    visitMinutes: 15
    description: {en: "A church turned mosque in the 1300s", ko: "14세기에 사원이 된 옛 교회"}
  - id: kadioglu-sehzade-sofrasi
    name: Kadıoğlu Şehzade Sofrası
    nameKo: 카드오을루
    kind: restaurant
    lat: 41.24516
    lng: 32.69241
    visitMinutes: 75
    description: {en: "Pit-roasted lamb and pide", ko: "화덕 양고기와 피데"}
  - id: old-bazaar
    name: Old Bazaar
    nameKo: 옛 시장
    kind: market
    lat: 41.24486
    lng: 32.69238
    visitMinutes: 45
    description: {en: "Saffron, lokum and copperware", ko: "사프란과 로쿰, 구리 그릇"}
