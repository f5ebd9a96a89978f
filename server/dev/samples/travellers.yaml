# Fictional travellers, oldest trip first. `stops` maps a city id to its nights.
# The trips share three months, because each month builds a routing graph at start-up.
- {author: 지훈, title: 영국에서 프랑스까지 친구 셋이서, companions: friends, month: 7, stops: {london: 4, amsterdam: 2, paris: 4}}
- {author: Sujin, title: Iberia in the spring sun, companions: couple, month: 5, stops: {barcelona: 3, madrid: 2, lisbon: 3, porto: 2}}
- author: 은채
  title: 아이 둘과 알프스 열두 날
  companions: family
  month: 7
  stops: {munich: 2, lucerne: 2, interlaken: 3, paris: 3}
  questions:
    - {by: 지훈, text: "아이들과 기차 이동은 힘들지 않을까요?", answer: 그래서 1박만 하는 도시는 다 뺐어요.}
- {author: Taeho, title: Three weeks by rail, companions: solo, month: 7, stops: {berlin: 3, prague: 3, vienna: 3, venice: 2, florence: 3, rome: 4}}
- author: 하린
  title: 파리, 스위스, 로마 신혼여행
  companions: couple
  month: 5
  stops: {paris: 3, interlaken: 2, rome: 3}
  sharesQuote: true
  questions:
    - {by: Sujin, text: "인터라켄 2박이면 융프라우까지 가능할까요?", answer: 가운데 하루를 통째로 비워 뒀어요.}
- author: Doyun
  title: Is this fair for October?
  companions: solo
  month: 10
  stops: {prague: 3, vienna: 2, budapest: 2}
  sharesQuote: true
  questions:
    - {by: Taeho, text: "Are you taking the train between all three?"}
- author: Seoyeon
  title: Canals to the caldera
  companions: couple
  month: 10
  stops: {venice: 2, rome: 3, santorini: 4}
  questions:
    - {by: Doyun, text: Saving this for our anniversary.}
    - {by: Taeho, text: "Are two nights in Venice enough?", answer: "Yes, if you skip Burano!"}
