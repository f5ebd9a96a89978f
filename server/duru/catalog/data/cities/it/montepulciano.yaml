id: montepulciano
name: Montepulciano
nameKo: 몬테풀차노
localName: Montepulciano
aliases: [몬테풀치아노]
country: IT
area: southern
lat: 43.093
lng: 11.781
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, friends]
tastes: [food, villages, romance]
scene: vineyard
palette: autumn
description:
  en: Renaissance palaces line one long climb to the square. Vino Nobile ages in cellars cut beneath them.
  ko: 포도밭 능선 위에 올라앉은 와인 마을이에요. 저택 지하 저장고에서 비노 노빌레를 맛봐요.
activities:
  - {en: Cellar tasting, ko: 와인 저장고}
  - {en: San Biagio, ko: 산 비아조 성당}
nearby:
  - {name: Pienza, nameKo: 피엔차, lat: 43.0765, lng: 11.679, travelMinutes: 20}
connections:
  - id: siena-montepulciano-bus
    mode: bus
    operatorId: autolinee-toscane
    calls: {siena: 0, pienza: 72, montepulciano: 92}
    fareEur: 8
    isApproximate: true
  - id: orvieto-montepulciano-train
    mode: train
    operatorId: trenitalia
    calls: {orvieto: 0, montepulciano: 90}
    fareEur: 8
    isPassCovered: true
    changeAt: [Chiusi]
    isApproximate: true
  - id: rome-montepulciano-train
    mode: train
    operatorId: trenitalia
    calls: {rome: 0, montepulciano: 175}
    fareEur: 15
    isPassCovered: true
    changeAt: [Chiusi]
    isApproximate: true
places:
  - id: piazza-grande
    name: Piazza Grande
    nameKo: 그란데 광장
    kind: square
    lat: 43.09236
    lng: 11.78084
    visitMinutes: 45
    description: {en: "The summit square, ringed by cellars", ko: "와인 저장고가 둘러싼 꼭대기 광장"}
  - id: san-biagio
    name: San Biagio
    nameKo: 산 비아조 성당
    kind: church
    lat: 43.09077
    lng: 11.77461
    visitMinutes: 40
    description: {en: "A domed temple below the walls", ko: "성벽 아래 들판의 돔 성당"}
  - id: civic-museum
    name: Civic Museum
    nameKo: 시립 박물관
    localName: Museo Civico
    kind: museum
    lat: 43.09348
    lng: 11.78095
    visitMinutes: 45
    closedOn: [tue]
    description: {en: "Della Robbia terracottas and Etruscan urns", ko: "델라 로비아의 테라코타"}
  - id: santa-lucia
    name: Santa Lucia
    nameKo: 산타 루치아 성당
    kind: church
    lat: 43.09554
    lng: 11.78284
    visitMinutes: 15
    description: {en: "A small church with a Signorelli Madonna", ko: "시뇨렐리의 성모가 있는 성당"}
