id: florence
name: Florence
nameKo: 피렌체
localName: Firenze
aliases: [플로렌스]
country: IT
area: southern
lat: 43.7715
lng: 11.2542
timezone: Europe/Rome
rank: 9
nights: {min: 2, usual: 3, max: 5}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [art, history, romance, food, shopping]
scene: cathedral
palette: golden
description:
  en: The Renaissance packed under one red dome. Days end with sunset over the Arno and a T-bone steak.
  ko: 붉은 두오모 아래 르네상스의 걸작이 모여 있어요. 언덕에서 노을을 보고 티본스테이크를 즐겨요.
activities:
  - {en: Duomo climb, ko: 두오모 쿠폴라}
  - {en: Uffizi, ko: 우피치 미술관}
  - {en: Piazzale Michelangelo, ko: 미켈란젤로 광장}
nearby:
  - {name: Pisa, nameKo: 피사, lat: 43.719, lng: 10.4, travelMinutes: 60}
  - {name: Siena, nameKo: 시에나, lat: 43.3184, lng: 11.3316, travelMinutes: 75}
  - {name: San Gimignano, nameKo: 산지미냐노, lat: 43.4677, lng: 11.0432, travelMinutes: 90}
passInfo:
  mainStation: Firenze Santa Maria Novella
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
places:
  - id: florence-cathedral
    name: Florence Cathedral
    nameKo: 피렌체 두오모
    localName: Santa Maria del Fiore
    kind: church
    lat: 43.77306
    lng: 11.25694
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Green and pink marble; the nave is free", ko: "삼색 대리석 성당, 본당은 무료"}
  - id: uffizi-gallery
    name: Uffizi Gallery
    nameKo: 우피치 미술관
    localName: Galleria degli Uffizi
    kind: gallery
    lat: 43.76833
    lng: 11.25528
    visitMinutes: 180
    closedOn: [mon]
    bookAhead: true
    description: {en: "Botticelli's Venus and Primavera", ko: "보티첼리의 비너스의 탄생과 봄"}
  - id: brunelleschi-s-dome
    name: Brunelleschi's Dome
    nameKo: 두오모 쿠폴라
    localName: Cupola del Brunelleschi
    kind: viewpoint
    lat: 43.7731
    lng: 11.257
    visitMinutes: 75
    bookAhead: true
    description: {en: "463 steps between the dome's two shells", ko: "463계단 끝에 펼쳐지는 붉은 지붕"}
  - id: piazzale-michelangelo
    name: Piazzale Michelangelo
    nameKo: 미켈란젤로 광장
    kind: viewpoint
    lat: 43.76292
    lng: 11.26516
    visitMinutes: 60
    description: {en: "The whole skyline at sunset", ko: "노을 지는 피렌체가 한눈에"}
  - id: ponte-vecchio
    name: Ponte Vecchio
    nameKo: 베키오 다리
    kind: landmark
    lat: 43.76799
    lng: 11.25319
    visitMinutes: 30
    description: {en: "Goldsmiths' shops hang over the Arno", ko: "보석상이 늘어선 중세 다리"}
  - id: galleria-dell-accademia
    name: Galleria dell'Accademia
    nameKo: 아카데미아 미술관
    kind: gallery
    lat: 43.77694
    lng: 11.25889
    visitMinutes: 75
    closedOn: [mon]
    bookAhead: true
    description: {en: "Michelangelo's original David", ko: "미켈란젤로의 다비드 원작"}
  - id: piazza-della-signoria
    name: Piazza della Signoria
    nameKo: 시뇨리아 광장
    kind: square
    lat: 43.76972
    lng: 11.25556
    visitMinutes: 30
    description: {en: "An open-air gallery of statues", ko: "조각상이 가득한 야외 미술관"}
  - id: giotto-s-campanile
    name: Giotto's Campanile
    nameKo: 조토의 종탑
    localName: Campanile di Giotto
    kind: viewpoint
    lat: 43.77307
    lng: 11.25579
    visitMinutes: 60
    bookAhead: true
    description: {en: "The climb with the dome in view", ko: "쿠폴라를 정면으로 보는 종탑"}
  - id: palazzo-vecchio
    name: Palazzo Vecchio
    nameKo: 베키오 궁전
    kind: palace
    lat: 43.76944
    lng: 11.25611
    visitMinutes: 90
    description: {en: "Vasari's giant hall and a tower climb", ko: "500인의 방이 있는 옛 정부 청사"}
  - id: palazzo-pitti
    name: Palazzo Pitti
    nameKo: 피티 궁전
    kind: palace
    lat: 43.76515
    lng: 11.25001
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Raphaels in the Medici's own rooms", ko: "메디치가의 방에 걸린 라파엘로"}
  - id: santa-croce
    name: Santa Croce
    nameKo: 산타 크로체 성당
    kind: church
    lat: 43.76845
    lng: 11.26274
    visitMinutes: 60
    description: {en: "Tombs of Michelangelo and Galileo", ko: "미켈란젤로와 갈릴레오의 무덤"}
  - id: boboli-gardens
    name: Boboli Gardens
    nameKo: 보볼리 정원
    localName: Giardino di Boboli
    kind: park
    lat: 43.76528
    lng: 11.24997
    visitMinutes: 90
    description: {en: "Grottoes and cypress walks behind the Pitti", ko: "피티 궁전 뒤 언덕의 대정원"}
  - id: baptistery
    name: Baptistery
    nameKo: 산 조반니 세례당
    localName: Battistero di San Giovanni
    kind: church
    lat: 43.77306
    lng: 11.255
    visitMinutes: 30
    description: {en: "Ghiberti's Gates of Paradise", ko: "기베르티의 천국의 문"}
  - id: medici-chapels
    name: Medici Chapels
    nameKo: 메디치 예배당
    localName: Cappelle Medicee
    kind: church
    lat: 43.7752
    lng: 11.25312
    visitMinutes: 60
    closedOn: [tue]
    description: {en: "Michelangelo's Night and Day", ko: "미켈란젤로의 밤과 낮 조각"}
  - id: santa-maria-novella
    name: Santa Maria Novella
    nameKo: 산타 마리아 노벨라 성당
    kind: church
    lat: 43.7743
    lng: 11.24937
    visitMinutes: 60
    description: {en: "Masaccio's Trinity, opposite the station", ko: "역 앞 성당의 마사초 삼위일체"}
  - id: bargello
    name: Bargello
    nameKo: 바르젤로 미술관
    kind: museum
    lat: 43.7704
    lng: 11.25801
    visitMinutes: 75
    description: {en: "Donatello's David in an old prison", ko: "옛 감옥에 선 도나텔로의 다비드"}
  - id: opera-del-duomo-museum
    name: Opera del Duomo Museum
    nameKo: 두오모 오페라 박물관
    localName: Museo dell'Opera del Duomo
    kind: museum
    lat: 43.7731
    lng: 11.258
    visitMinutes: 75
    description: {en: "The original doors and a late Pietà", ko: "천국의 문 원본과 만년의 피에타"}
  - id: san-miniato-al-monte
    name: San Miniato al Monte
    nameKo: 산 미니아토 알 몬테 성당
    kind: church
    lat: 43.75944
    lng: 11.265
    visitMinutes: 40
    description: {en: "Higher and calmer than the Piazzale", ko: "미켈란젤로 광장 위 고요한 성당"}
  - id: piazza-della-repubblica
    name: Piazza della Repubblica
    nameKo: 레푸블리카 광장
    kind: square
    lat: 43.77139
    lng: 11.25389
    visitMinutes: 20
    description: {en: "A carousel ringed by old cafés", ko: "회전목마가 도는 카페 광장"}
  - id: san-marco-museum
    name: San Marco Museum
    nameKo: 산 마르코 미술관
    localName: Museo di San Marco
    kind: museum
    lat: 43.7779
    lng: 11.25939
    visitMinutes: 60
    description: {en: "Fra Angelico painted each monk's cell", ko: "수도사의 방마다 그린 프레스코"}
  - id: palazzo-medici-riccardi
    name: Palazzo Medici Riccardi
    nameKo: 메디치 리카르디 궁전
    kind: palace
    lat: 43.77529
    lng: 11.25599
    visitMinutes: 60
    closedOn: [wed]
    description: {en: "Gozzoli's Magi in the family chapel", ko: "동방박사 벽화가 있는 메디치 저택"}
  - id: san-lorenzo
    name: San Lorenzo
    nameKo: 산 로렌초 성당
    kind: church
    lat: 43.775
    lng: 11.25389
    visitMinutes: 40
    closedOn: [sun]
    description: {en: "The Medici parish behind a bare façade", ko: "정면이 미완성인 메디치가의 성당"}
  - id: piazza-santissima-annunziata
    name: Piazza Santissima Annunziata
    nameKo: 산티시마 안눈치아타 광장
    kind: square
    lat: 43.7769
    lng: 11.26128
    visitMinutes: 20
    description: {en: "The dome framed by Renaissance arcades", ko: "냉정과 열정 사이의 그 광장"}
  - id: brancacci-chapel
    name: Brancacci Chapel
    nameKo: 브란카치 예배당
    localName: Cappella Brancacci
    kind: church
    lat: 43.76845
    lng: 11.24403
    visitMinutes: 40
    closedOn: [tue]
    bookAhead: true
    description: {en: "The frescoes Michelangelo learned from", ko: "미켈란젤로가 보고 배운 벽화"}
  - id: santo-spirito
    name: Santo Spirito
    nameKo: 산토 스피리토
    kind: district
    lat: 43.76722
    lng: 11.24778
    visitMinutes: 60
    description: {en: "Artisans' quarter with a lively evening square", ko: "공방과 저녁 광장이 있는 동네"}
  - id: ponte-santa-trinita
    name: Ponte Santa Trinita
    nameKo: 산타 트리니타 다리
    kind: viewpoint
    lat: 43.76889
    lng: 11.25028
    visitMinutes: 15
    description: {en: "The place to photograph the Ponte Vecchio", ko: "베키오 다리를 찍기 좋은 자리"}
  - id: porcellino
    name: Porcellino
    nameKo: 청동 멧돼지상
    kind: landmark
    lat: 43.76989
    lng: 11.25423
    visitMinutes: 10
    description: {en: "Rub the boar's snout to come back", ko: "코를 문지르면 다시 온대요"}
  - id: palazzo-strozzi
    name: Palazzo Strozzi
    nameKo: 스트로치 궁전
    kind: gallery
    lat: 43.7713
    lng: 11.25239
    visitMinutes: 90
    description: {en: "The city's main temporary exhibitions", ko: "굵직한 기획전이 열리는 궁전"}
  - id: museo-galileo
    name: Museo Galileo
    nameKo: 갈릴레오 박물관
    kind: museum
    lat: 43.76768
    lng: 11.25602
    visitMinutes: 75
    description: {en: "His telescopes, and his finger", ko: "갈릴레오가 쓰던 망원경"}
  - id: vasari-corridor
    name: Vasari Corridor
    nameKo: 바사리 회랑
    kind: landmark
    lat: 43.769
    lng: 11.25638
    visitMinutes: 45
    closedOn: [mon]
    bookAhead: true
    description: {en: "The Medici's private way over the river", ko: "강 위로 난 메디치가의 비밀 통로"}
  - id: bardini-garden
    name: Bardini Garden
    nameKo: 바르디니 정원
    kind: park
    lat: 43.76473
    lng: 11.25799
    visitMinutes: 60
    description: {en: "A wisteria tunnel with a Duomo view", ko: "봄이면 등나무 터널이 피는 정원"}
  - id: orsanmichele
    name: Orsanmichele
    nameKo: 오르산미켈레 성당
    kind: church
    lat: 43.77071
    lng: 11.25505
    visitMinutes: 30
    closedOn: [tue]
    description: {en: "A grain hall turned guild church", ko: "곡물 창고였던 길드의 성당"}
  - id: laurentian-library
    name: Laurentian Library
    nameKo: 라우렌치아나 도서관
    localName: Biblioteca Medicea Laurenziana
    kind: landmark
    lat: 43.77466
    lng: 11.25454
    visitMinutes: 30
    closedOn: [sat, sun]
    description: {en: "Michelangelo's flowing staircase", ko: "미켈란젤로가 설계한 계단"}
  - id: museo-degli-innocenti
    name: Museo degli Innocenti
    nameKo: 인노첸티 박물관
    kind: museum
    lat: 43.77639
    lng: 11.26111
    visitMinutes: 60
    description: {en: "Brunelleschi's orphanage, with a roof café", ko: "옥상 카페가 있는 옛 고아원"}
  - id: palazzo-davanzati
    name: Palazzo Davanzati
    nameKo: 다반차티 궁전
    kind: museum
    lat: 43.7702
    lng: 11.25286
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "A merchant's home of the 1300s", ko: "14세기 상인의 집 그대로"}
  - id: casa-buonarroti
    name: Casa Buonarroti
    nameKo: 카사 부오나로티
    kind: museum
    lat: 43.76985
    lng: 11.26361
    visitMinutes: 45
    closedOn: [tue]
    description: {en: "Reliefs Michelangelo carved as a teenager", ko: "십 대 미켈란젤로의 부조"}
  - id: ferragamo-museum
    name: Ferragamo Museum
    nameKo: 페라가모 박물관
    kind: museum
    lat: 43.76959
    lng: 11.25099
    visitMinutes: 45
    description: {en: "Shoes made for film stars", ko: "배우들을 위해 만든 구두"}
  - id: ognissanti
    name: Ognissanti
    nameKo: 오니산티 성당
    kind: church
    lat: 43.77251
    lng: 11.24598
    visitMinutes: 25
    description: {en: "Botticelli's grave and a Giotto crucifix", ko: "보티첼리가 잠든 성당"}
  - id: santa-trinita
    name: Santa Trinita
    nameKo: 산타 트리니타 성당
    kind: church
    lat: 43.77015
    lng: 11.25072
    visitMinutes: 25
    description: {en: "Ghirlandaio's Florence in fresco, free", ko: "기를란다요의 벽화를 무료로"}
  - id: stibbert-museum
    name: Stibbert Museum
    nameKo: 스티베르트 박물관
    kind: museum
    lat: 43.79292
    lng: 11.255
    visitMinutes: 75
    closedOn: [thu]
    description: {en: "A cavalcade of armour in a hillside villa", ko: "갑옷 기마 행렬이 선 저택"}
  - id: fiesole
    name: Fiesole
    nameKo: 피에솔레
    kind: district
    lat: 43.80722
    lng: 11.2925
    visitMinutes: 120
    description: {en: "Hill town with a Roman theatre, by bus", ko: "버스로 오르는 전망 좋은 언덕 마을"}
  - id: trattoria-za-za
    name: Trattoria Zà Zà
    nameKo: 자자
    kind: restaurant
    lat: 43.77645
    lng: 11.2545
    visitMinutes: 75
    bookAhead: true
    description: {en: "Truffle pasta and steak by the market", ko: "트러플 파스타와 티본스테이크"}
  - id: caffe-gilli
    name: Caffè Gilli
    nameKo: 카페 질리
    kind: cafe
    lat: 43.77194
    lng: 11.25428
    visitMinutes: 40
    description: {en: "Coffee and tiramisu since 1733", ko: "1733년부터 이어 온 카페"}
  - id: trattoria-dall-oste
    name: Trattoria dall'Oste
    nameKo: 달오스테
    kind: restaurant
    lat: 43.776
    lng: 11.24679
    visitMinutes: 75
    bookAhead: true
    description: {en: "T-bone steak chosen by breed", ko: "소 품종을 골라 먹는 티본스테이크"}
  - id: da-nerbone
    name: Da Nerbone
    nameKo: 다 네르보네
    kind: restaurant
    lat: 43.77632
    lng: 11.25321
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Tripe rolls inside the central market", ko: "중앙 시장의 곱창 버거"}
  - id: trattoria-mario
    name: Trattoria Mario
    nameKo: 트라토리아 마리오
    kind: restaurant
    lat: 43.77657
    lng: 11.25455
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Shared tables and steak since 1953", ko: "합석해서 먹는 토스카나 가정식"}
  - id: il-latini
    name: Il Latini
    nameKo: 일 라티니
    kind: restaurant
    lat: 43.77163
    lng: 11.2493
    visitMinutes: 75
    closedOn: [mon]
    bookAhead: true
    description: {en: "Bistecca under hanging hams", ko: "햄이 매달린 홀의 스테이크"}
  - id: vivoli
    name: Vivoli
    nameKo: 비볼리
    kind: dessert
    lat: 43.77003
    lng: 11.2602
    visitMinutes: 20
    description: {en: "Old gelateria famous for its affogato", ko: "아포가토로 이름난 젤라토 노포"}
  - id: gelateria-la-carraia
    name: Gelateria La Carraia
    nameKo: 라 카라이아
    kind: dessert
    lat: 43.76962
    lng: 11.24671
    visitMinutes: 20
    description: {en: "Creamy scoops at the end of a bridge", ko: "다리 끝에서 먹는 진한 젤라토"}
  - id: perche-no
    name: Perché No!
    nameKo: 페르케 노
    kind: dessert
    lat: 43.77082
    lng: 11.25549
    visitMinutes: 20
    description: {en: "Seasonal gelato since 1939", ko: "1939년부터 만든 제철 젤라토"}
  - id: rivoire
    name: Rivoire
    nameKo: 리부아르
    kind: cafe
    lat: 43.76963
    lng: 11.2551
    visitMinutes: 40
    description: {en: "Hot chocolate facing the Palazzo Vecchio", ko: "베키오 궁전 앞 핫초콜릿"}
  - id: gusta-pizza
    name: Gusta Pizza
    nameKo: 구스타 피자
    kind: restaurant
    lat: 43.7665
    lng: 11.2487
    visitMinutes: 45
    description: {en: "Wood-fired pizza near Santo Spirito", ko: "산토 스피리토 옆 화덕 피자"}
  - id: i-fratellini
    name: I Fratellini
    nameKo: 이 프라텔리니
    kind: restaurant
    lat: 43.7706
    lng: 11.25548
    visitMinutes: 20
    description: {en: "Panini and wine from a hole in the wall", ko: "길에 서서 먹는 파니니와 와인"}
  - id: trattoria-cammillo
    name: Trattoria Cammillo
    kind: restaurant
    lat: 43.76812
    lng: 11.24996
    visitMinutes: 75
    bookAhead: true
    description: {en: "Third-generation Tuscan cooking", ko: "3대째 이어 온 토스카나 요리"}
  - id: osteria-del-cinghiale-bianco
    name: Osteria del Cinghiale Bianco
    kind: restaurant
    lat: 43.76798
    lng: 11.25062
    visitMinutes: 75
    bookAhead: true
    description: {en: "Wild boar pappardelle in an old tower", ko: "옛 탑에서 먹는 멧돼지 파스타"}
  - id: la-giostra
    name: La Giostra
    kind: restaurant
    lat: 43.77199
    lng: 11.26199
    visitMinutes: 75
    bookAhead: true
    description: {en: "Pear ravioli under strings of lights", ko: "전구 불빛 아래 배 라비올리"}
  - id: trattoria-sabatino
    name: Trattoria Sabatino
    kind: restaurant
    lat: 43.77075
    lng: 11.24003
    visitMinutes: 60
    closedOn: [sat, sun]
    description: {en: "Cheap home cooking by the city gate", ko: "성문 옆 저렴한 집밥"}
  - id: procacci
    name: Procacci
    nameKo: 프로카치
    kind: bar
    lat: 43.77178
    lng: 11.25147
    visitMinutes: 25
    description: {en: "Little truffle rolls since 1885", ko: "1885년부터 만든 트러플 샌드위치"}
  - id: le-volpi-e-l-uva
    name: Le Volpi e l'Uva
    kind: bar
    lat: 43.76699
    lng: 11.25278
    visitMinutes: 45
    description: {en: "Small-grower wines near the Ponte Vecchio", ko: "베키오 다리 근처 작은 와인 바"}
  - id: cibreo
    name: Cibrèo
    nameKo: 치브레오
    kind: restaurant
    lat: 43.77114
    lng: 11.26642
    visitMinutes: 75
    bookAhead: true
    description: {en: "Refined Florentine dishes by Sant'Ambrogio", ko: "격식 있게 즐기는 피렌체 요리"}
  - id: trattoria-le-mossacce
    name: Trattoria Le Mossacce
    kind: restaurant
    lat: 43.77166
    lng: 11.25789
    visitMinutes: 60
    description: {en: "Ribollita a few steps from the Duomo", ko: "두오모 옆 소박한 리볼리타"}
  - id: santa-maria-novella-pharmacy
    name: Santa Maria Novella Pharmacy
    nameKo: 산타 마리아 노벨라 약국
    kind: store
    lat: 43.77434
    lng: 11.24788
    visitMinutes: 45
    description: {en: "Rose water and perfume in frescoed halls", ko: "장미수와 향수로 유명한 수도원 약국"}
  - id: san-lorenzo-leather-market
    name: San Lorenzo Leather Market
    nameKo: 산 로렌초 가죽 시장
    kind: market
    lat: 43.7762
    lng: 11.2538
    visitMinutes: 45
    description: {en: "Bags and belts; compare and haggle", ko: "흥정하며 고르는 가방과 벨트"}
  - id: mercato-centrale
    name: Mercato Centrale
    nameKo: 피렌체 중앙 시장
    kind: market
    lat: 43.7769
    lng: 11.2539
    visitMinutes: 45
    description: {en: "Oil and truffles below, food hall above", ko: "1층은 식재료, 2층은 푸드코트"}
  - id: via-de-tornabuoni
    name: Via de' Tornabuoni
    nameKo: 토르나부오니 거리
    kind: shoppingStreet
    lat: 43.7719
    lng: 11.25176
    visitMinutes: 60
    description: {en: "Home street of Gucci and Ferragamo", ko: "구찌와 페라가모의 명품 거리"}
  - id: mercato-nuovo
    name: Mercato Nuovo
    nameKo: 메르카토 누오보
    kind: market
    lat: 43.76999
    lng: 11.25429
    visitMinutes: 30
    description: {en: "Leather and scarves under a stone loggia", ko: "회랑 아래 가죽과 스카프 노점"}
  - id: sant-ambrogio-market
    name: Sant'Ambrogio Market
    nameKo: 산탐브로조 시장
    kind: market
    lat: 43.77054
    lng: 11.26689
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Where Florentines buy their food", ko: "현지인이 장 보는 오전 시장"}
  - id: la-rinascente
    name: La Rinascente
    nameKo: 리나센테 백화점
    kind: departmentStore
    lat: 43.7713
    lng: 11.25459
    visitMinutes: 60
    description: {en: "Italian brands and a roof terrace", ko: "두오모가 보이는 옥상의 백화점"}
  - id: pegna
    name: Pegna
    nameKo: 페냐
    kind: store
    lat: 43.77214
    lng: 11.25684
    visitMinutes: 25
    description: {en: "Fine grocer by the Duomo since 1860", ko: "1860년부터 이어 온 식료품점"}
  - id: il-cantuccio-di-san-lorenzo
    name: Il Cantuccio di San Lorenzo
    kind: store
    lat: 43.77545
    lng: 11.25238
    visitMinutes: 25
    description: {en: "Almond biscuits baked on the spot", ko: "그 자리에서 굽는 아몬드 과자"}
  - id: ortigia
    name: Ortigia
    nameKo: 오르티자
    kind: store
    lat: 43.76767
    lng: 11.25235
    visitMinutes: 25
    description: {en: "Sicilian soaps in bright boxes", ko: "포장이 화려한 시칠리아 비누"}
  - id: peruzzi
    name: Peruzzi
    nameKo: 페루치
    kind: store
    lat: 43.76922
    lng: 11.26029
    visitMinutes: 25
    description: {en: "Large leather store near Santa Croce", ko: "산타 크로체 옆 대형 가죽 매장"}
  - id: the-mall-firenze
    name: The Mall Firenze
    nameKo: 더 몰 아웃렛
    kind: outlet
    lat: 43.7022
    lng: 11.4637
    visitMinutes: 240
    isExcursion: true
    description: {en: "Luxury outlet, 50 minutes by shuttle", ko: "셔틀로 50분 거리의 명품 아웃렛"}
