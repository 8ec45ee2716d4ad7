const PAIRS = `和 he2 han4, 什 shen2 she2, 垃 la1 le4, 圾 ji1 se4, 期 qi1 qi2, 危 wei1 wei2, 微 wei1 wei2, 究 jiu1 jiu4, 息 xi1 xi2,
  惜 xi1 xi2, 夕 xi1 xi4, 企 qi3 qi4, 質 zhi4 zhi2, 突 tu1 tu2, 擊 ji1 ji2, 績 ji4 ji1, 跡 ji4 ji1, 寂 ji4 ji2, 識 shi2 shi4,
  髮 fa4 fa3, 暫 zan4 zhan4, 攜 xie2 xi1, 括 kuo4 gua1, 液 ye4 yi4, 亞 ya4 ya3, 俄 e2 e4, 擁 yong1 yong3, 頗 po1 po3,
  蝸 wo1 gua1, 誼 yi4 yi2, 偽 wei3 wei4, 穴 xue2 xue4, 血 xue4 xie3, 誰 shui2 shei2, 熟 shu2 shou2, 堤 di1 ti2, 綜 zong1 zong4,
  檔 dang4 dang3, 播 bo1 bo4, 署 shu3 shu4, 曝 bao4 pu4, 賜 ci4 si4, 艘 sou1 sao1`;

/** Common characters that Taiwan reads otherwise: from the character with its mainland reading, to Taiwan's. */
export const TAIWAN_READINGS = Object.fromEntries(
  PAIRS.split(/,\s+/).map((pair) => {
    const [character, mainland, taiwan] = pair.split(' ');
    return [character + mainland, taiwan];
  }),
);

/** Surnames and variants that OpenCC never gives, by the character that it gives for them. */
export const OTHER_FORMS = Object.fromEntries(
  '餘余 於于 範范 鬱郁 塗涂 樸朴 遊游 雲云 佔占 誇夸 曬晒 汙污 痴癡 秘祕 缽鉢 彝彞'
    .split(' ')
    .map((pair) => [...pair]),
);
